import { createRequestPacer } from './requestPacer';

it('lets other callbacks run between two callers', async () => {
  const waitForIteration = createRequestPacer();
  const events: string[] = [];

  await Promise.all([
    waitForIteration().then(() => {
      events.push('first');
      setImmediate(() => events.push('other'));
    }),
    waitForIteration().then(() => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'other', 'second']);
});
