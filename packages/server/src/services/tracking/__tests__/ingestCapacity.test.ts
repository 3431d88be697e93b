import { describe, expect, it } from 'vitest';
import { createLogger } from '../../logger';
import {
  createIngestCapacity,
  MAX_PENDING_REPORT_COUNT,
  MAX_TRACKER_BYTE_COUNT,
  SMALL_REPORT_BYTE_COUNT,
} from '../ingestCapacity';

const logger = createLogger('silent');
const REFUSAL = { code: 'service_unavailable' };
const createPendingPromise = () => new Promise(() => {});
const storeReport = async () => 'stored';

describe('createIngestCapacity', () => {
  it('refuses a report above MAX_PENDING_REPORT_COUNT', async () => {
    const capacity = createIngestCapacity(logger);
    for (let index = 0; index < MAX_PENDING_REPORT_COUNT; index++) {
      capacity.reserveReport(createPendingPromise);
    }

    await expect(capacity.reserveReport(storeReport)).rejects.toMatchObject(
      REFUSAL
    );
  });

  it('stops counting a report that has failed', async () => {
    const capacity = createIngestCapacity(logger);
    await Promise.allSettled(
      Array.from({ length: MAX_PENDING_REPORT_COUNT }, () =>
        capacity.reserveReport(() => Promise.reject(new Error('Commit failed')))
      )
    );

    expect(await capacity.reserveReport(storeReport)).toBe('stored');
  });

  it('refuses only the tracker that has reached MAX_TRACKER_BYTE_COUNT', async () => {
    const capacity = createIngestCapacity(logger);
    capacity.reserveBytes(
      'first',
      MAX_TRACKER_BYTE_COUNT,
      createPendingPromise
    );

    await expect(
      capacity.reserveBytes('first', 1, storeReport)
    ).rejects.toMatchObject(REFUSAL);
    expect(await capacity.reserveBytes('second', 1, storeReport)).toBe(
      'stored'
    );
  });

  it("limits the number of one tracker's empty reports", async () => {
    const capacity = createIngestCapacity(logger);
    const maxReportCount = MAX_TRACKER_BYTE_COUNT / SMALL_REPORT_BYTE_COUNT;
    for (let index = 0; index < maxReportCount; index++) {
      capacity.reserveBytes('tracker', 0, createPendingPromise);
    }

    await expect(
      capacity.reserveBytes('tracker', 0, storeReport)
    ).rejects.toMatchObject(REFUSAL);
  });
});
