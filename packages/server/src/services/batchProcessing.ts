// The loop of a task that calls an external service once for each item.

const BATCH_SIZE = 20;

interface BatchProcessor<Item> {
  /** Returns up to `limit` items. It must never return one item twice in a run. */
  claimItems(limit: number): Promise<Item[]>;
  processItem(item: Item): Promise<unknown>;
  handleFailure(item: Item, error: unknown): void | Promise<void>;
}

/**
 * Processes the items of each batch concurrently, until none is left. It also
 * stops after a batch in which every item failed, so that an unresponsive
 * service occupies a job worker for one timeout and not for the whole backlog.
 */
export async function processInBatches<Item>({
  claimItems,
  processItem,
  handleFailure,
}: BatchProcessor<Item>): Promise<void> {
  async function attemptItem(item: Item): Promise<boolean> {
    try {
      await processItem(item);
      return true;
    } catch (error) {
      await handleFailure(item, error);
      return false;
    }
  }

  let hasProgress = true;
  while (hasProgress) {
    const items = await claimItems(BATCH_SIZE);
    const results = await Promise.all(items.map(attemptItem));
    hasProgress = results.includes(true);
  }
}
