// Firestore's read-write transactions take a shared lock on each read. Two that read and then write
// one document deadlock until one is aborted and has backed off, which takes seconds. A walker's
// calls, tasks and retries do overlap, so the functions use these optimistic transactions instead.
import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Transaction as FirestoreTransaction,
  GrpcStatus,
  type Query,
  type QuerySnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';

/**
 * Each conflict means that another transaction committed, so this limits only a burst of concurrent
 * calls.
 */
const MAX_ATTEMPT_COUNT = 30;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

/** Reads come from one snapshot, so they do not reflect the transaction's own writes. */
export interface Transaction {
  get(reference: DocumentReference): Promise<DocumentSnapshot>;
  get(query: Query): Promise<QuerySnapshot>;
  set(reference: DocumentReference, fields: DocumentData): unknown;
  update(reference: DocumentReference, fields: DocumentData): unknown;
  delete(reference: DocumentReference): unknown;
}

class OptimisticTransaction implements Transaction {
  private readonly snapshotsByPath = new Map<string, DocumentSnapshot>();
  private readonly writtenPaths = new Set<string>();

  constructor(
    private readonly reader: FirestoreTransaction,
    private readonly batch: WriteBatch,
  ) {}

  get(reference: DocumentReference): Promise<DocumentSnapshot>;
  get(query: Query): Promise<QuerySnapshot>;
  async get(source: DocumentReference | Query) {
    const result = await ('where' in source ? this.reader.get(source) : this.reader.get(source));
    for (const snapshot of 'docs' in result ? result.docs : [result])
      this.snapshotsByPath.set(snapshot.ref.path, snapshot);
    return result;
  }

  /** Returns what was read of the document if this is its first write, which has the precondition. */
  private registerWrite({ path }: DocumentReference): DocumentSnapshot | undefined {
    if (this.writtenPaths.has(path)) return undefined;
    this.writtenPaths.add(path);
    return this.snapshotsByPath.get(path);
  }

  set(reference: DocumentReference, fields: DocumentData) {
    const snapshot = this.registerWrite(reference);
    if (!snapshot) return this.batch.set(reference, fields);
    if (!snapshot.updateTime) return this.batch.create(reference, fields);
    // `set` takes no precondition, so this is an update that deletes the other stored fields.
    const deletions = Object.keys(snapshot.data() ?? {}).map((name) => [name, FieldValue.delete()]);
    return this.batch.update(
      reference,
      { ...Object.fromEntries(deletions), ...fields },
      { lastUpdateTime: snapshot.updateTime },
    );
  }

  update(reference: DocumentReference, fields: DocumentData) {
    const lastUpdateTime = this.registerWrite(reference)?.updateTime;
    return this.batch.update(
      reference,
      fields,
      lastUpdateTime ? { lastUpdateTime } : { exists: true },
    );
  }

  delete(reference: DocumentReference) {
    const lastUpdateTime = this.registerWrite(reference)?.updateTime;
    return this.batch.delete(reference, lastUpdateTime && { lastUpdateTime });
  }

  async commit(): Promise<void> {
    if (this.writtenPaths.size > 0) await this.batch.commit();
  }
}

function isConflict(error: unknown): boolean {
  return CONFLICT_CODES.includes(Reflect.get(Object(error), 'code'));
}

/**
 * Runs `operation` without locks and commits its writes atomically. It runs again at once when a
 * document that it both read and wrote has changed. A document that it only read is not checked:
 * `readUnderUserLock` covers those.
 */
export async function runTransaction<Result>(
  firestore: Firestore,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const { transaction, result } = await firestore.runTransaction(
      async (reader) => {
        const attempt = new OptimisticTransaction(reader, firestore.batch());
        return { transaction: attempt, result: await operation(attempt) };
      },
      { readOnly: true },
    );
    try {
      await transaction.commit();
      return result;
    } catch (error) {
      if (!isConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
