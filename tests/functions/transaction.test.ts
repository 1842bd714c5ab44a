import { runTransaction } from '../../functions/common/transaction';
import { createGate } from './support/sos-scenario';
import { setUpTestServer } from './support/test-server';

const server = setUpTestServer();
const getCounter = (id = 'first') => server.firestore.collection('counters').doc(id);
const readCounter = async (id?: string) => (await getCounter(id).get()).data();

function incrementCounter(afterRead = async () => {}) {
  return runTransaction(server.firestore, async (transaction) => {
    const count = (await transaction.get(getCounter())).get('count') ?? 0;
    await afterRead();
    transaction.set(getCounter(), { count: count + 1 });
  });
}

it('loses none of ten concurrent increments of a new document', async () => {
  await Promise.all(Array.from({ length: 10 }, () => incrementCounter()));

  expect(await readCounter()).toEqual({ count: 10 });
});

it('commits while another transaction that has read the same document is still open', async () => {
  const [hasRead, canWrite] = [createGate(), createGate()];
  const openTransaction = incrementCounter(() => {
    hasRead.open();
    return canWrite.promise;
  });
  await hasRead.promise;

  await incrementCounter();
  canWrite.open();
  await openTransaction;

  expect(await readCounter()).toEqual({ count: 2 });
});

it('replaces the whole document with set', async () => {
  await getCounter().set({ count: 1, label: 'old' });

  await incrementCounter();

  expect(await readCounter()).toEqual({ count: 2 });
});

it.each(['update', 'delete'])('runs again when the target of %s has changed', async (method) => {
  await getCounter().set({ count: 1 });
  const readCounts = [];

  await runTransaction(server.firestore, async (transaction) => {
    const [counter] = (await transaction.get(getCounter().parent)).docs;
    readCounts.push(counter.get('count'));
    if (readCounts.length === 1) await getCounter().set({ count: 2 });
    transaction[method](getCounter(), { label: 'new' });
  });

  expect(readCounts).toEqual([1, 2]);
});

it('writes nothing when the operation throws', async () => {
  const result = runTransaction(server.firestore, async (transaction) => {
    transaction.set(getCounter(), { count: 1 });
    throw new Error('Refused');
  });

  await expect(result).rejects.toThrow('Refused');
  expect(await readCounter()).toBeUndefined();
});
