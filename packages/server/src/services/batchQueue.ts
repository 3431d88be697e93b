// Groups items into batches. Items accumulate while every batch slot is in use, so batches grow with the load.

interface BatchQueueOptions<Item, Result> {
  maxBatchSize: number;
  maxConcurrency: number;
  /**
   * Resolves with a result or an error for each of `items`, in order. It rejects
   * only if no item can succeed now, which also fails the items that are waiting.
   */
  processBatch(items: Item[]): Promise<(Result | Error)[]>;
}

export interface BatchQueue<Item, Result> {
  processItem(item: Item): Promise<Result>;
}

interface QueueEntry<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

function settleEntries<Item, Result>(
  entries: QueueEntry<Item, Result>[],
  results: (Result | Error)[]
): void {
  for (const [index, result] of results.entries()) {
    if (result instanceof Error) {
      entries[index]?.reject(result);
    } else {
      entries[index]?.resolve(result);
    }
  }
}

export function createBatchQueue<Item, Result>({
  maxBatchSize,
  maxConcurrency,
  processBatch,
}: BatchQueueOptions<Item, Result>): BatchQueue<Item, Result> {
  const waitingEntries: QueueEntry<Item, Result>[] = [];
  let activeBatchCount = 0;
  let isBatchScheduled = false;

  async function runNextBatch(): Promise<void> {
    isBatchScheduled = false;
    const entries = waitingEntries.splice(0, maxBatchSize);
    if (entries.length === 0) {
      return;
    }
    activeBatchCount += 1;
    scheduleBatch();
    try {
      const results = await processBatch(entries.map(entry => entry.item));
      settleEntries(entries, results);
    } catch (error) {
      for (const entry of [...entries, ...waitingEntries.splice(0)]) {
        entry.reject(error);
      }
    }
    activeBatchCount -= 1;
    scheduleBatch();
  }

  function scheduleBatch(): void {
    if (
      !isBatchScheduled &&
      waitingEntries.length > 0 &&
      activeBatchCount < maxConcurrency
    ) {
      isBatchScheduled = true;
      // Lets the other requests of this event loop iteration join the batch.
      setImmediate(runNextBatch);
    }
  }

  return {
    processItem: item =>
      new Promise((resolve, reject) => {
        waitingEntries.push({ item, resolve, reject });
        scheduleBatch();
      }),
  };
}
