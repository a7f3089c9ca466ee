import { coalesceCalls } from './coalesceCalls';

it('shares one load between simultaneous callers', async () => {
  let loadCount = 0;
  const getValue = coalesceCalls(async () => ++loadCount);

  expect(await Promise.all([getValue(), getValue()])).toEqual([1, 1]);
});

it('gives callers that arrive during a load the result of the next one', async () => {
  let loadCount = 0;
  const lateCalls: Promise<number>[] = [];
  const getValue = coalesceCalls(async () => {
    if (loadCount === 0) {
      lateCalls.push(getValue(), getValue());
    }
    return ++loadCount;
  });

  await getValue();

  expect(await Promise.all(lateCalls)).toEqual([2, 2]);
});

it('loads again after a failure', async () => {
  const getValue = coalesceCalls(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('load failure'))
      .mockResolvedValue('value'),
  );

  await expect(getValue()).rejects.toThrow('load failure');

  expect(await getValue()).toBe('value');
});
