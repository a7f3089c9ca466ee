import { classifyApnsFailure } from './apnsErrors';

it.each([
  [410, 'Unregistered', 'unregistered'],
  [410, 'ExpiredToken', 'unregistered'],
  [400, 'BadDeviceToken', 'rejected'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [400, 'IdleTimeout', 'retry'],
  [403, 'ExpiredProviderToken', 'retry'],
  [403, 'UnrelatedKeyIdInToken', 'retry'],
  [429, 'TooManyRequests', 'retry'],
  [429, 'TooManyProviderTokenUpdates', 'retry'],
  [500, 'InternalServerError', 'retry'],
  [503, 'Shutdown', 'retry'],
  [502, 'UndocumentedReason', 'retry'],
  [400, 'BadCollapseId', 'configurationFault'],
  [400, 'TopicDisallowed', 'configurationFault'],
  [403, 'InvalidProviderToken', 'configurationFault'],
  [403, 'BadEnvironmentKeyIdInToken', 'configurationFault'],
  [403, 'Forbidden', 'configurationFault'],
  [403, 'UndocumentedReason', 'configurationFault'],
  [404, 'BadPath', 'configurationFault'],
  [413, 'PayloadTooLarge', 'configurationFault'],
])('classifies %i %s as %s', (status, reason, expected) => {
  const failure = { device: 'token', status, response: { reason } };

  expect(classifyApnsFailure(failure).status).toBe(expected);
});

it('reads the timestamp of a 410 as milliseconds', () => {
  const response = { reason: 'Unregistered', timestamp: '1798761600000' };

  expect(
    classifyApnsFailure({ device: 'token', status: 410, response }),
  ).toEqual({
    status: 'unregistered',
    unregisteredAt: new Date('2027-01-01T00:00:00Z'),
  });
});
