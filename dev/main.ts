import { parseArgs } from 'node:util';
import { SECOND_MS } from '@torenwacht/common/time';
import closeWithGrace from 'close-with-grace';
import { runCommand } from '../server/src/cli/runCommand';
import { createLogger } from '../server/src/logger';
import { loadDevConfig } from './server/devConfig';
import {
  prepareReplayDatabase,
  prepareSampleDatabase,
} from './server/devDatabase';
import { startDevServer } from './server/devServer';
import { readReplay } from './server/replay';
import { listStartupMessages } from './server/sampleTraffic';

const SAMPLE_INTERVAL_MS = 90 * SECOND_MS;

runCommand(async () => {
  const replayPath = parseArgs({ options: { replay: { type: 'string' } } })
    .values.replay;
  const config = loadDevConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const replay = replayPath ? await readReplay(replayPath, new Date()) : null;
  if (replay?.problems.length) {
    console.warn(
      `Unreadable lines skipped: ${replay.problems.length}. The first is ${replay.problems[0]}`,
    );
  }

  const database = replay
    ? await prepareReplayDatabase(config.DATABASE_URL)
    : await prepareSampleDatabase(config.DATABASE_URL);
  const server = await startDevServer(
    { ...config, DATABASE_URL: database.url },
    { id: database.id, replayFileName: replay?.fileName ?? null },
    logger,
  );
  await server.sendMessages(
    replay?.messages ?? (await listStartupMessages(server.apiUrl, new Date())),
  );
  console.log(`Database ${database.name} is ready. Bundling the app...`);
  await server.buildApp();

  const sendSample = (): Promise<void> =>
    server.sendSample().catch(error => logger.warn(error));
  const sampleTimer = replay
    ? undefined
    : setInterval(sendSample, SAMPLE_INTERVAL_MS);
  closeWithGrace({ logger }, async ({ err }) => {
    if (err) {
      logger.fatal(err);
    }
    clearInterval(sampleTimer);
    await server.close();
  });
  console.log(`\nTorenwacht runs at ${server.previewUrl} (Ctrl-C stops it)\n`);
});
