import { Mutex } from 'async-mutex';

export type Write = () => Promise<void>;

type WriteQueue = {
  /** Runs the pending writes and then `writes`. Rejects at the first failure and keeps the rest. */
  runWrites(writes: Write[]): Promise<void>;
  /** Runs `write` once. On success, discards the pending writes. */
  supersedePendingWrites(write: Write): Promise<void>;
};

/** Keeps failed writes in order, so that the next write also stores what is missing. */
export function createWriteQueue(): WriteQueue {
  const mutex = new Mutex();
  let pendingWrites: Write[] = [];

  return {
    runWrites: (writes) =>
      mutex.runExclusive(async () => {
        pendingWrites.push(...writes);
        while (pendingWrites.length > 0) {
          await pendingWrites[0]();
          pendingWrites.shift();
        }
      }),

    supersedePendingWrites: (write) =>
      mutex.runExclusive(async () => {
        await write();
        pendingWrites = [];
      }),
  };
}
