// Codec 8 and Codec 8 Extended (8E), which carry AVL (automatic vehicle location) records.

import type { ByteReader } from './byteReader';
import { ProtocolError } from './protocolError';

export const CODEC_8 = 0x08;
export const CODEC_8E = 0x8e;
export type RecordCodecId = typeof CODEC_8 | typeof CODEC_8E;

const COORDINATE_UNITS_PER_DEGREE = 10_000_000;
const FIXED_VALUE_LENGTHS = [1, 2, 4, 8];

export interface AvlRecord {
  timestampMs: number;
  priority: number;
  lon: number;
  lat: number;
  altitudeM: number;
  headingDegrees: number;
  satelliteCount: number;
  speedKmh: number;
  /** The id of the IO element that triggered the record, or 0 for a periodic record. */
  triggerElementId: number;
  /** The raw value of each IO element, by id. */
  elements: Map<number, Buffer>;
}

function readIoBlock(
  reader: ByteReader,
  codecId: RecordCodecId
): Pick<AvlRecord, 'triggerElementId' | 'elements'> {
  const fieldLength = codecId === CODEC_8E ? 2 : 1;
  const triggerElementId = reader.readUint(fieldLength);
  // The total element count is redundant, because each group has its own count.
  reader.readUint(fieldLength);

  const elements = new Map<number, Buffer>();
  for (const valueLength of FIXED_VALUE_LENGTHS) {
    const elementCount = reader.readUint(fieldLength);
    for (let index = 0; index < elementCount; index++) {
      const elementId = reader.readUint(fieldLength);
      elements.set(elementId, reader.readBytes(valueLength));
    }
  }
  if (codecId === CODEC_8E) {
    const elementCount = reader.readUint(2);
    for (let index = 0; index < elementCount; index++) {
      const elementId = reader.readUint(2);
      const valueLength = reader.readUint(2);
      elements.set(elementId, reader.readBytes(valueLength));
    }
  }
  return { triggerElementId, elements };
}

function readRecord(reader: ByteReader, codecId: RecordCodecId): AvlRecord {
  // The properties are in wire order.
  return {
    timestampMs: Number(reader.readUint64()),
    priority: reader.readUint(1),
    lon: reader.readInt(4) / COORDINATE_UNITS_PER_DEGREE,
    lat: reader.readInt(4) / COORDINATE_UNITS_PER_DEGREE,
    altitudeM: reader.readInt(2),
    headingDegrees: reader.readUint(2),
    satelliteCount: reader.readUint(1),
    speedKmh: reader.readUint(2),
    ...readIoBlock(reader, codecId),
  };
}

/** Reads the frame data that follows the codec id. */
export function readRecords(
  reader: ByteReader,
  codecId: RecordCodecId
): AvlRecord[] {
  const recordCount = reader.readUint(1);
  const records = Array.from({ length: recordCount }, () =>
    readRecord(reader, codecId)
  );
  const trailingRecordCount = reader.readUint(1);
  if (trailingRecordCount !== recordCount) {
    throw new ProtocolError(
      `Trailing record count must be ${recordCount}, received ${trailingRecordCount}`
    );
  }
  reader.assertEndOfData();
  return records;
}

/** The tracker resends a frame unless `recordCount` equals the number of records in it. */
export function encodeAcknowledgement(recordCount: number): Buffer {
  const acknowledgement = Buffer.alloc(4);
  acknowledgement.writeUInt32BE(recordCount);
  return acknowledgement;
}
