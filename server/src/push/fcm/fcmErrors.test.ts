import { classifyFcmResponse } from './fcmErrors';

const now = new Date('2027-01-01T00:00:00Z');

it.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [404, undefined, 'configurationFault'],
  [400, 'INVALID_ARGUMENT', 'configurationFault'],
  [403, 'SENDER_ID_MISMATCH', 'rejected'],
  [403, undefined, 'configurationFault'],
  [401, 'THIRD_PARTY_AUTH_ERROR', 'configurationFault'],
  [401, undefined, 'retry'],
  [429, 'QUOTA_EXCEEDED', 'retry'],
  [500, 'INTERNAL', 'retry'],
  [503, 'UNAVAILABLE', 'retry'],
])(
  'classifies %i with errorCode %s as %s',
  (statusCode, errorCode, expected) => {
    const details = [{ fieldViolations: [] }, { errorCode }];
    const body = JSON.stringify({ error: { message: 'Failed', details } });
    const response = { statusCode, retryAfter: undefined, body };

    expect(classifyFcmResponse(response, now).status).toBe(expected);
  },
);

it.each([
  [429, '7', 7],
  [429, undefined, 60],
  [503, 'Fri, 01 Jan 2027 00:02:00 GMT', 120],
  [503, 'soon', 10],
  [500, undefined, 10],
])(
  'delays a %i with Retry-After %s by %i s',
  (statusCode, retryAfter, expected) => {
    expect(
      classifyFcmResponse({ statusCode, retryAfter, body: '' }, now),
    ).toMatchObject({ status: 'retry', retryAfterSeconds: expected });
  },
);

it('uses the status as the reason when the body is not JSON', () => {
  const response = { statusCode: 502, retryAfter: undefined, body: '<html>' };

  expect(classifyFcmResponse(response, now)).toMatchObject({
    status: 'retry',
    reason: 'HTTP 502',
  });
});
