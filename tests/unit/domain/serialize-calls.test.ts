import { serializeCalls } from '@domain/serialize-calls';

it('gives the calls made during a run the result of one later run', async () => {
  let runCount = 0;
  let laterCalls;
  const run = serializeCalls(async () => {
    laterCalls ??= [run(), run()];
    return ++runCount;
  });

  const firstResult = await run();

  expect([firstResult, ...(await Promise.all(laterCalls))]).toEqual([1, 2, 2]);
});

it('runs again after a rejection', async () => {
  const run = serializeCalls(
    jest.fn().mockRejectedValueOnce(new Error('Offline')).mockResolvedValue('done'),
  );
  await run().catch(() => undefined);

  expect(await run()).toBe('done');
});
