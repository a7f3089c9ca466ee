import { createLogger } from './logger';
import { createPeriodicTask } from './periodicTask';

const INTERVAL_MS = 1000;

function createTestTask(runTask: () => Promise<unknown>) {
  const logger = createLogger('silent');
  return createPeriodicTask({
    name: 'Test',
    intervalMs: INTERVAL_MS,
    runTask,
    logger,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs again after a failed run', async () => {
  const runTask = jest.fn().mockRejectedValue(new Error('task failure'));

  await createTestTask(runTask).start();
  await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);

  expect(runTask).toHaveBeenCalledTimes(3);
});

it('does not run again when it is stopped during a run', async () => {
  const runTask = jest.fn();
  const task = createTestTask(runTask);

  await Promise.all([task.start(), task.stop()]);
  await jest.advanceTimersByTimeAsync(2 * INTERVAL_MS);

  expect(runTask).toHaveBeenCalledTimes(1);
});
