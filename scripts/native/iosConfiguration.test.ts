import { spawnSync } from 'node:child_process';
import { resolveProjectPath } from '../projectFiles';

function runBuildPhase(buildSettings) {
  return spawnSync(resolveProjectPath('ios/scripts/check-configuration.sh'), {
    env: { PATH: process.env.PATH, ...buildSettings },
    encoding: 'utf8',
  });
}

it('accepts a debug build without settings', () => {
  expect(runBuildPhase({ CONFIGURATION: 'Debug' }).status).toBe(0);
});

it('accepts a release build with an https address and a public token', () => {
  const { status } = runBuildPhase({
    CONFIGURATION: 'Release',
    TORENWACHT_API_URL: 'https://api.example.test',
    TORENWACHT_MAPBOX_TOKEN: 'pk.test',
  });

  expect(status).toBe(0);
});

// An xcconfig file reads "//" as a comment, which leaves "https:".
it.each(['', 'http://api.example.test', 'api.example.test', 'https:'])(
  'fails a release build with the address "%s"',
  apiUrl => {
    const { status, stderr } = runBuildPhase({
      CONFIGURATION: 'Release',
      TORENWACHT_API_URL: apiUrl,
    });

    expect(status).toBe(1);
    expect(stderr).toContain(`TORENWACHT_API_URL, received "${apiUrl}"`);
  },
);

it('fails a build with a secret Mapbox token', () => {
  const { status, stderr } = runBuildPhase({
    CONFIGURATION: 'Debug',
    TORENWACHT_MAPBOX_TOKEN: 'sk.test',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('TORENWACHT_MAPBOX_TOKEN must be a public token');
});
