import { SECOND_MS } from '@torenwacht/common/time';
import closeWithGrace from 'close-with-grace';
import { runCommand } from './cli/runCommand';
import { loadConfig } from './config';
import { createLogger } from './logger';
import { closePushSenders, createPushSenders } from './push/createPushSenders';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 30 * SECOND_MS;

runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const pushSenders = createPushSenders(config);
  const server = await startServer({ config, pushSenders, logger });

  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ err, signal }) => {
      if (err) {
        logger.fatal({ err }, 'Shutting down after an unhandled error');
      } else {
        logger.info({ signal }, 'Shutting down');
      }
      await server.close();
      await closePushSenders(pushSenders);
    },
  );
  logger.info({ url: server.url, metricsUrl: server.metricsUrl }, 'Started');
});
