import { describe, expect, it } from 'vitest';
import { getReportingIntervals } from '../../tracking/reportingIntervals';
import {
  formatIntervalCommand,
  isIntervalConfirmation,
} from '../intervalCommand';

describe('formatIntervalCommand', () => {
  it.each([false, true])(
    "stays within Teltonika's 160 characters when isStolen is %s",
    isStolen => {
      const command = formatIntervalCommand(getReportingIntervals(isStolen));

      expect(command.length).toBeLessThanOrEqual(160);
    }
  );
});

describe('isIntervalConfirmation', () => {
  const intervals = { movingIntervalSeconds: 5, parkedIntervalSeconds: 60 };

  it.each([
    [true, 'New value 10000:60;10050:5;'],
    [true, 'New value'],
    [false, 'New value 10000:600;10050:10;'],
    [false, 'New value 10000:60;10050:10;'],
    [false, 'Unknown command'],
    [false, '\x01\x03\x00\xff'],
  ])('returns %s for the response %j', (expectedResult, responseText) => {
    expect(isIntervalConfirmation(responseText, intervals)).toBe(
      expectedResult
    );
  });
});
