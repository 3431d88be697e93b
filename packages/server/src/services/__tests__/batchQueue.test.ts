import { describe, expect, it, vi } from 'vitest';
import { createBatchQueue } from '../batchQueue';

function processItems(items, processBatch) {
  const queue = createBatchQueue({
    maxBatchSize: 2,
    maxConcurrency: 1,
    processBatch,
  });
  return Promise.allSettled(items.map(queue.processItem));
}

describe('createBatchQueue', () => {
  it('splits the waiting items into batches of maxBatchSize, in order', async () => {
    const processBatch = vi.fn(async items => items);

    await processItems([1, 2, 3], processBatch);

    expect(processBatch.mock.calls).toEqual([[[1, 2]], [[3]]]);
  });

  it('rejects only the item whose result is an error', async () => {
    const error = new Error('Item failed');

    const results = await processItems([1, 2, 3], async items =>
      items.map(item => (item === 2 ? error : item * 10))
    );

    expect(results).toMatchObject([
      { value: 10 },
      { reason: error },
      { value: 30 },
    ]);
  });

  it('rejects the waiting items without processing them when a batch fails', async () => {
    const error = new Error('Batch failed');
    const processBatch = vi.fn().mockRejectedValue(error);

    const results = await processItems([1, 2, 3], processBatch);

    expect(results).toMatchObject(Array(3).fill({ reason: error }));
    expect(processBatch).toHaveBeenCalledOnce();
  });
});
