import type { SendResult } from './pushSender';
import { planRetries } from './retryPlan';

function buildOutcomes(...results: SendResult[]) {
  return results.map((result, index) => ({
    target: { id: `${index}`, pushToken: `token${index}` },
    result,
  }));
}

function buildRetryResult(retryAfterSeconds?: number): SendResult {
  return { status: 'retry', reason: 'Unavailable', retryAfterSeconds };
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0));
afterEach(() => jest.restoreAllMocks());

it('retries only the temporary faults', () => {
  const outcomes = buildOutcomes(
    { status: 'accepted' },
    buildRetryResult(),
    { status: 'unregistered' },
    { status: 'rejected', reason: 'BadDeviceToken' },
    { status: 'configurationFault', reason: 'Forbidden' },
  );

  expect(planRetries(outcomes, 0)).toEqual([{ ids: ['1'], delaySeconds: 1 }]);
});

it.each([
  [0, undefined, 1],
  [3, undefined, 8],
  [20, undefined, 30],
  [0, 60, 60],
  [3, 2, 8],
  [0, 1e30, 900],
])(
  'delays retry %i with a provider delay of %s by %i s',
  (retryCount, retryAfterSeconds, expected) => {
    const outcomes = buildOutcomes(buildRetryResult(retryAfterSeconds));

    expect(planRetries(outcomes, retryCount)[0].delaySeconds).toBe(expected);
  },
);

it("does not apply one token's delay to the others", () => {
  const outcomes = buildOutcomes(
    buildRetryResult(),
    buildRetryResult(60),
    buildRetryResult(),
  );

  expect(planRetries(outcomes, 0)).toEqual([
    { ids: ['0', '2'], delaySeconds: 1 },
    { ids: ['1'], delaySeconds: 60 },
  ]);
});

it('adds up to a quarter of the delay as jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const outcomes = buildOutcomes(buildRetryResult(60));

  expect(planRetries(outcomes, 0)[0].delaySeconds).toBe(75);
});
