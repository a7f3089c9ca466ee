import type { ResponseFailure } from '@parse/node-apn';
import type { SendResult } from '../pushSender';

/** Fixed, because node-apn does not expose a Retry-After header. */
const THROTTLE_DELAY_SECONDS = 10;
const SERVER_ERROR_DELAY_SECONDS = 5;

/** A wrong APNS_ENVIRONMENT or APNS_TOPIC gives these for valid tokens too. */
const TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const CONNECTION_REASONS = ['IdleTimeout', 'UnrelatedKeyIdInToken'];

/** node-apn reports some of Apple's reasons as the message of an error. */
function getReason({ response, error }: ResponseFailure): string {
  return response?.reason ?? error?.message ?? 'unknown reason';
}

/** Whether the request got no response, or one that blames the connection. */
export function isConnectionFailure(failure: ResponseFailure): boolean {
  return (
    typeof failure.status !== 'number' ||
    CONNECTION_REASONS.includes(getReason(failure))
  );
}

export function classifyApnsFailure(failure: ResponseFailure): SendResult {
  const { status = 0, response } = failure;
  const reason = getReason(failure);
  // After ExpiredProviderToken node-apn has already signed a new JWT.
  if (isConnectionFailure(failure) || reason === 'ExpiredProviderToken') {
    return { status: 'retry', reason };
  }
  if (status === 410) {
    const timestampMs = Number(response?.timestamp);
    const unregisteredAt = timestampMs ? new Date(timestampMs) : undefined;
    return { status: 'unregistered', unregisteredAt };
  }
  if (status === 429 || status >= 500) {
    const retryAfterSeconds =
      status === 429 ? THROTTLE_DELAY_SECONDS : SERVER_ERROR_DELAY_SECONDS;
    return { status: 'retry', reason, retryAfterSeconds };
  }
  return TOKEN_REASONS.includes(reason)
    ? { status: 'rejected', reason }
    : { status: 'configurationFault', reason };
}
