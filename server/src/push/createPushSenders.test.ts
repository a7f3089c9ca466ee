import { readFileSync } from 'node:fs';
import { createMockEnvironment } from '../../../dev/push/mockEnvironment';
import { registerCleanup } from '../../test/cleanup';
import { startTestProvider } from '../../test/push/testProviders';
import { parseEnvironment, type Environment } from '../environment';
import { closePushSenders, createPushSenders } from './createPushSenders';
import { pushConfigSchema } from './pushConfig';

let variables: Environment;

beforeEach(async () => {
  const { credentials, url } = await startTestProvider('ios');
  const urls = { apnsUrl: url, fcmUrl: url };
  const environment = createMockEnvironment(credentials, urls);
  registerCleanup(environment.removeFiles);
  variables = environment.variables;
});

function createSenders(environment: Environment) {
  const config = parseEnvironment(pushConfigSchema, environment);
  const senders = createPushSenders(config);
  registerCleanup(() => closePushSenders(senders));
  return senders;
}

it('creates no sender without credentials', () => {
  expect(createSenders({})).toEqual({});
});

it('creates a sender only for the platform that has credentials', () => {
  expect(createSenders({ ...variables, FCM_SERVICE_ACCOUNT_FILE: '' })).toEqual(
    {
      ios: expect.anything(),
    },
  );
});

it.each([
  [{ APNS_TEAM_ID: '' }, /APNS_TEAM_ID must be set together/],
  [{ APNS_KEY_FILE: 'missing.p8' }, /^APNS_KEY_FILE .*"missing.p8".*ENOENT/],
  [{ APNS_KEY_FILE: __filename }, /^APNS_KEY_FILE must be/],
  [{ APNS_ENVIRONMENT: 'staging' }, /must be production or sandbox/],
  [{ FCM_URL: 'http://127.0.0.1' }, /FCM_URL must be .* https:\/\//],
])('refuses %j', (overrides, expected) => {
  expect(() => createSenders({ ...variables, ...overrides })).toThrow(expected);
});

it('refuses another key as the service account without quoting it', () => {
  const path = variables.APNS_KEY_FILE;

  expect(() =>
    createSenders({ ...variables, FCM_SERVICE_ACCOUNT_FILE: path }),
  ).toThrow(
    new Error(
      `FCM_SERVICE_ACCOUNT_FILE must be the path of the provider's key file, received "${path}": expected JSON with project_id, client_email, private_key and token_uri`,
    ),
  );
});

it.each(['APNS_KEY_FILE', 'FCM_SERVICE_ACCOUNT_FILE'])(
  "refuses the file's content as %s without quoting it",
  name => {
    const content = readFileSync(variables[name], 'utf8');

    expect(() => createSenders({ ...variables, [name]: content })).toThrow(
      new Error(
        `Invalid configuration: ${name} must be a file's path, not its content`,
      ),
    );
  },
);
