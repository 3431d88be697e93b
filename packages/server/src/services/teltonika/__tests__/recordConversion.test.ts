import { describe, expect, it } from 'vitest';
import { createPosition, ORIGIN } from '../../../../test/factories';
import { createRecord } from '../../../../test/teltonikaFrames';
import { parseTrackerReport } from '../../tracking/trackerReport';
import { convertRecordsToReport } from '../recordConversion';

const NOW = new Date('2027-01-08T12:00:00.010Z');

/** Returns the validated report of a frame with one record. */
function convertRecord(overrides) {
  const record = createRecord(createPosition(NOW.toISOString()), {
    ...ORIGIN,
    ...overrides,
  });
  return parseTrackerReport(convertRecordsToReport([record]), NOW);
}

describe('positions', () => {
  it('converts a record to a fix', () => {
    const { fixes } = convertRecord({
      speedKmh: 21,
      elements: { 240: 1, 824: 80, 182: 12 },
    });

    expect(fixes).toEqual([
      {
        timestampMs: NOW.getTime(),
        ...ORIGIN,
        speedKmh: 21,
        moving: true,
        batteryPct: 80,
        accuracyM: 6,
      },
    ]);
  });

  it.each([
    [true, { 240: 1 }, 0],
    [false, { 240: 0 }, 20],
    [true, {}, 3],
    [false, {}, 2],
  ])(
    'sets moving to %s for elements %j at %i km/h',
    (expectedMoving, elements, speedKmh) => {
      expect(convertRecord({ elements, speedKmh }).fixes[0].moving).toBe(
        expectedMoving
      );
    }
  );

  it.each([
    [0, { 824: 0 }],
    [100, { 352: 100 }],
    [55, { 824: 255, 352: 55 }],
    [null, { 824: 255 }],
  ])(
    'sets batteryPct to %s for elements %j',
    (expectedBatteryPct, elements) => {
      expect(convertRecord({ elements }).fixes[0].batteryPct).toBe(
        expectedBatteryPct
      );
    }
  );

  it("does not report the tracker's own battery as the bike's", () => {
    expect(
      convertRecord({ elements: { 113: 90 } }).fixes[0].batteryPct
    ).toBeNull();
  });

  it('treats an HDOP of 0 as an unknown accuracy', () => {
    expect(
      convertRecord({ elements: { 182: 0 } }).fixes[0].accuracyM
    ).toBeNull();
  });

  it.each([1, 3])('keeps the fix when the GNSS status is %i', gnssStatus => {
    expect(convertRecord({ elements: { 69: gnssStatus } }).fixes).toHaveLength(
      1
    );
  });

  it('skips a record whose timestamp is outside the range of Date', () => {
    expect(convertRecord({ timestampMs: 2 ** 63 }).fixes).toEqual([]);
  });

  it.each([0, 8])(
    'ignores a known element with a value of %i bytes',
    valueLength => {
      const record = createRecord(createPosition(NOW.toISOString()));
      record.elements.set(824, Buffer.alloc(valueLength));

      expect(
        convertRecordsToReport([record]).positions[0].batteryPct
      ).toBeNull();
    }
  );
});

describe.each([
  ['0 satellites', { satelliteCount: 0 }],
  ['the coordinates 0,0', { lat: 0, lon: 0 }],
  ['a latitude out of range', { lat: 214.7483647 }],
  ['GNSS status 2', { elements: { 69: 2 } }],
  ['GNSS status 4', { elements: { 69: 4 } }],
])('a record with %s', (_, overrides) => {
  it('has no fix', () => {
    expect(convertRecord(overrides).fixes).toEqual([]);
  });

  it('carries its event without a location', () => {
    const { events } = convertRecord({ ...overrides, triggerElementId: 247 });

    expect(events).toEqual([
      { timestampMs: NOW.getTime(), type: 'fall', location: null },
    ]);
  });
});

describe('events', () => {
  it.each([
    [
      'moved',
      'the start of movement with the ignition off',
      240,
      { 240: 1, 239: 0 },
    ],
    [
      'moved',
      'the start of movement with the ignition on',
      240,
      { 240: 1, 239: 1 },
    ],
    ['moved', 'towing', 246, { 246: 1 }],
    ['moved', 'towing, without the element', 246, {}],
    ['fall', 'a crash with value 1', 247, { 247: 1 }],
    ['fall', 'a crash with value 6', 247, { 247: 6 }],
    ['fall', 'a fall', 242, { 242: 1 }],
  ])(
    'reports %s for a record triggered by %s',
    (type, _, triggerElementId, elements) => {
      expect(convertRecord({ triggerElementId, elements }).events).toEqual([
        { timestampMs: NOW.getTime(), type, location: ORIGIN },
      ]);
    }
  );

  it.each([
    ['the end of movement', 240, { 240: 0 }],
    ['the end of towing', 246, { 246: 0 }],
    ['the end of a fall', 242, { 242: 0 }],
    ['crash trace data with value 2', 247, { 247: 2 }],
    ['crash trace data with value 5', 247, { 247: 5 }],
    ['the ignition', 239, { 239: 1, 240: 1 }],
    ['the record period', 0, { 240: 1, 242: 1, 246: 1, 247: 1 }],
  ])(
    'reports nothing for a record triggered by %s',
    (_, triggerElementId, elements) => {
      expect(convertRecord({ triggerElementId, elements }).events).toEqual([]);
    }
  );
});
