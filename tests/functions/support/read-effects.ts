import type { TestServer } from './test-server';

/** Returns when each stored document was last written, and what was sent or scheduled. */
export async function readEffects({
  firestore,
  emailChannel,
  pushChannel,
  taskScheduler,
}: TestServer) {
  const snapshots = await Promise.all(
    (await firestore.listCollections()).map((collection) => collection.get()),
  );
  return {
    documents: snapshots.flatMap(({ docs }) =>
      docs.map(({ ref, updateTime }) => [ref.path, updateTime]),
    ),
    sendCount: emailChannel.attemptCount + pushChannel.attemptCount,
    taskCount: taskScheduler.tasks.length,
  };
}
