import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { SAMPLE_HISTORY } from '../dev/samples/sampleMessages';
import { createForeignDatabase } from '../dev/server/foreignDatabase';
import { registerCleanup } from '../server/test/cleanup';
import { startDevCommand } from './support/devCommand';
import { openPage } from './support/testApp';

const REPLAY_PATH = path.join(__dirname, 'support/receiverLines.txt');

async function createEnvironment() {
  return { DATABASE_URL: (await createForeignDatabase()).unusedUrl };
}

async function fetchIncidents(previewUrl) {
  const response = await fetch(`${previewUrl}/api/incidents?limit=500`);
  return response.json();
}

it('prints an address that shows the app and marks the data as samples', async () => {
  const { previewUrl } = await startDevCommand(await createEnvironment());
  const page = await openPage({ width: 1280, height: 900 });

  await page.goto(previewUrl);

  const appFrame = page.getByTitle('Torenwacht').contentFrame();
  await expect(page.getByText('Sample data')).toBeVisible();
  await expect(appFrame.getByText('Volgende')).toBeVisible();
});

it('holds each sample once after a restart', async () => {
  const environment = await createEnvironment();
  const firstRun = await startDevCommand(environment);
  await firstRun.interrupt();

  const { previewUrl } = await startDevCommand(environment);

  expect(await fetchIncidents(previewUrl)).toHaveLength(SAMPLE_HISTORY.length);
});

it('serves only the Groningen messages of a replayed log', async () => {
  const { previewUrl } = await startDevCommand(await createEnvironment(), [
    '--replay',
    REPLAY_PATH,
  ]);

  expect(await fetchIncidents(previewUrl)).toMatchObject([
    { place: 'Delfzijl' },
    { place: 'Winsum' },
  ]);
});

it('exits cleanly on Ctrl-C', async () => {
  const { interrupt } = await startDevCommand(await createEnvironment());

  expect(await interrupt()).toMatchObject({ exitCode: 0 });
});

it.each(['PORT', 'PREVIEW_PORT'])(
  'names %s in one line when that port is taken',
  async variableName => {
    const server = createServer().listen(0, '127.0.0.1');
    registerCleanup(() => server.close());
    await once(server, 'listening');

    const { interrupt } = await startDevCommand({
      ...(await createEnvironment()),
      [variableName]: String(server.address().port),
    });

    expect(await interrupt()).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(
        `^Cannot listen on port .* change ${variableName}.*\n$`,
      ),
    });
  },
);
