import { afterEach, jest } from '@jest/globals';

const TEST_TIMEOUT_MS = 60_000;

const cleanups: (() => unknown)[] = [];

jest.setTimeout(TEST_TIMEOUT_MS);

afterEach(async () => {
  const errors: unknown[] = [];
  for (const cleanup of cleanups.splice(0).reverse()) {
    try {
      await cleanup();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
});

/** Runs `cleanup` after the current test, the last registered one first. */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}
