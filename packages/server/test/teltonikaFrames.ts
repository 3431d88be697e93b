// Encodes what a Teltonika tracker sends. It shares no code with the server's decoder, so each checks the other.

import type { ReportedPosition } from '@spokewatch/shared';
import crc16 from 'crc/crc16';
import type { AvlRecord } from '../src/services/teltonika/recordCodec';

export type CodecName = '8' | '8E';

export const KEEP_ALIVE = Buffer.of(0xff);
const FIXED_VALUE_LENGTHS = [1, 2, 4, 8];
const MOVEMENT_ELEMENT_ID = 240;

interface RecordOverrides extends Partial<Omit<AvlRecord, 'elements'>> {
  /** Values of up to 2 bytes, by element id. They replace the default, which is the movement element alone. */
  elements?: Record<number, number>;
}

export function encodeUint(value: number, byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

/** Returns the periodic record in which a tracker reports `position`. */
export function createRecord(
  { ts, lat, lon, speedKmh, moving }: ReportedPosition,
  {
    elements = { [MOVEMENT_ELEMENT_ID]: Number(moving) },
    ...overrides
  }: RecordOverrides = {}
): AvlRecord {
  return {
    timestampMs: Date.parse(ts),
    priority: 0,
    lon,
    lat,
    altitudeM: 4,
    headingDegrees: 90,
    satelliteCount: 12,
    speedKmh: Math.round(speedKmh),
    triggerElementId: 0,
    elements: new Map(
      Object.entries(elements).map(([elementId, value]) => [
        Number(elementId),
        encodeUint(value, value > 0xff ? 2 : 1),
      ])
    ),
    ...overrides,
  };
}

function encodeIoBlock(record: AvlRecord, codecName: CodecName): Buffer {
  const fieldLength = codecName === '8E' ? 2 : 1;
  const elements = [...record.elements];
  const fields = [
    encodeUint(record.triggerElementId, fieldLength),
    encodeUint(elements.length, fieldLength),
  ];
  for (const valueLength of FIXED_VALUE_LENGTHS) {
    const group = elements.filter(([, value]) => value.length === valueLength);
    fields.push(encodeUint(group.length, fieldLength));
    for (const [elementId, value] of group) {
      fields.push(encodeUint(elementId, fieldLength), value);
    }
  }
  if (codecName === '8E') {
    const group = elements.filter(
      ([, value]) => !FIXED_VALUE_LENGTHS.includes(value.length)
    );
    fields.push(encodeUint(group.length, 2));
    for (const [elementId, value] of group) {
      fields.push(encodeUint(elementId, 2), encodeUint(value.length, 2), value);
    }
  }
  return Buffer.concat(fields);
}

function encodeRecord(record: AvlRecord, codecName: CodecName): Buffer {
  const fixedFields = Buffer.alloc(24);
  fixedFields.writeBigUInt64BE(BigInt(record.timestampMs), 0);
  fixedFields.writeUInt8(record.priority, 8);
  fixedFields.writeInt32BE(Math.round(record.lon * 1e7), 9);
  fixedFields.writeInt32BE(Math.round(record.lat * 1e7), 13);
  fixedFields.writeInt16BE(record.altitudeM, 17);
  fixedFields.writeUInt16BE(record.headingDegrees, 19);
  fixedFields.writeUInt8(record.satelliteCount, 21);
  fixedFields.writeUInt16BE(record.speedKmh, 22);
  return Buffer.concat([fixedFields, encodeIoBlock(record, codecName)]);
}

export function encodeImei(imei: string): Buffer {
  return Buffer.concat([
    encodeUint(imei.length, 2),
    Buffer.from(imei, 'latin1'),
  ]);
}

export function encodeFrameHeader(dataLength: number): Buffer {
  return Buffer.concat([encodeUint(0, 4), encodeUint(dataLength, 4)]);
}

/** Adds a valid header and CRC to arbitrary `data`. */
export function encodeRawFrame(data: Buffer): Buffer {
  return Buffer.concat([
    encodeFrameHeader(data.length),
    data,
    encodeUint(crc16(data), 4),
  ]);
}

export function encodeRecordFrame(
  records: AvlRecord[],
  codecName: CodecName = '8E'
): Buffer {
  return encodeRawFrame(
    Buffer.concat([
      Buffer.of(codecName === '8E' ? 0x8e : 0x08, records.length),
      ...records.map(record => encodeRecord(record, codecName)),
      Buffer.of(records.length),
    ])
  );
}

export function encodeResponseFrame(text: string): Buffer {
  return encodeRawFrame(
    Buffer.concat([
      Buffer.of(0x0c, 1, 0x06),
      encodeUint(text.length, 4),
      Buffer.from(text, 'latin1'),
      Buffer.of(1),
    ])
  );
}
