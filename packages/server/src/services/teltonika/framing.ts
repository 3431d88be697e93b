// The envelope of every codec: a header (4 zero bytes and the data length), then a body (the data and its CRC).

import crc16 from 'crc/crc16';
import { ProtocolError } from './protocolError';

export const FRAME_HEADER_LENGTH = 8;
const PREAMBLE_LENGTH = 4;
const CRC_LENGTH = 4;
// Teltonika documents at most 1,280 bytes, but devices send more.
const MAX_DATA_LENGTH = 32 * 1024;

export function encodeFrame(data: Buffer): Buffer {
  const frame = Buffer.alloc(FRAME_HEADER_LENGTH + data.length + CRC_LENGTH);
  frame.writeUInt32BE(data.length, PREAMBLE_LENGTH);
  data.copy(frame, FRAME_HEADER_LENGTH);
  frame.writeUInt32BE(crc16(data), FRAME_HEADER_LENGTH + data.length);
  return frame;
}

/** Validates `header` and returns the length of the body that follows it. */
export function parseBodyLength(header: Buffer): number {
  const preamble = header.readUInt32BE(0);
  if (preamble !== 0) {
    throw new ProtocolError(`Frame preamble must be 0, received ${preamble}`);
  }
  const dataLength = header.readUInt32BE(PREAMBLE_LENGTH);
  if (dataLength > MAX_DATA_LENGTH) {
    throw new ProtocolError(
      `Frame data length must be at most ${MAX_DATA_LENGTH}, received ${dataLength}`
    );
  }
  return dataLength + CRC_LENGTH;
}

/** Verifies the CRC at the end of `body` and returns the data before it. */
export function extractFrameData(body: Buffer): Buffer {
  const data = body.subarray(0, -CRC_LENGTH);
  const expectedCrc = crc16(data);
  const receivedCrc = body.readUInt32BE(data.length);
  if (receivedCrc !== expectedCrc) {
    throw new ProtocolError(
      `Frame CRC must be ${expectedCrc}, received ${receivedCrc}`
    );
  }
  return data;
}
