// Decodes the byte stream of one tracker connection: the IMEI, then frames.

import { ByteReader } from './byteReader';
import { CODEC_12, readMessageText } from './commandCodec';
import {
  extractFrameData,
  FRAME_HEADER_LENGTH,
  parseBodyLength,
} from './framing';
import { ProtocolError } from './protocolError';
import { type AvlRecord, CODEC_8, CODEC_8E, readRecords } from './recordCodec';

const KEEP_ALIVE_BYTE = 0xff;
const IMEI_HEADER_LENGTH = 2;
// An IMEI has 15 digits. The margin lets a device with a longer identifier receive a refusal.
const MAX_IMEI_LENGTH = 32;

export type FrameMessage =
  | { type: 'records'; records: AvlRecord[] }
  | { type: 'response'; text: string };
export type TrackerMessage = { type: 'imei'; imei: string } | FrameMessage;

type Section = 'imeiHeader' | 'imei' | 'frameHeader' | 'frameBody';

function parseImeiLength(header: Buffer): number {
  const imeiLength = header.readUInt16BE();
  if (imeiLength < 1 || imeiLength > MAX_IMEI_LENGTH) {
    throw new ProtocolError(
      `IMEI length must be between 1 and ${MAX_IMEI_LENGTH}, received ${imeiLength}`
    );
  }
  return imeiLength;
}

function decodeFrameBody(body: Buffer): FrameMessage {
  const reader = new ByteReader(extractFrameData(body));
  const codecId = reader.readUint(1);
  switch (codecId) {
    case CODEC_8:
    case CODEC_8E:
      return { type: 'records', records: readRecords(reader, codecId) };
    case CODEC_12:
      return { type: 'response', text: readMessageText(reader) };
    default:
      throw new ProtocolError(
        `Codec id must be 0x8, 0x8e or 0xc, received 0x${codecId.toString(16)}`
      );
  }
}

/**
 * The length of each section is known before its first byte. Every byte is
 * therefore copied once, and only the current section is buffered.
 */
export class StreamDecoder {
  private section: Section = 'imeiHeader';
  private buffer = Buffer.alloc(IMEI_HEADER_LENGTH);
  private bufferedLength = 0;

  /** Yields each message that `chunk` completes. Throws ProtocolError, after which the decoder must be discarded. */
  *decodeChunk(chunk: Buffer): Generator<TrackerMessage> {
    let offset = 0;
    while (offset < chunk.length) {
      if (chunk[offset] === KEEP_ALIVE_BYTE && this.isBetweenMessages()) {
        offset += 1;
        continue;
      }
      const copiedLength = chunk.copy(this.buffer, this.bufferedLength, offset);
      offset += copiedLength;
      this.bufferedLength += copiedLength;
      if (this.bufferedLength === this.buffer.length) {
        const message = this.completeSection();
        if (message) {
          yield message;
        }
      }
    }
  }

  private isBetweenMessages(): boolean {
    return (
      this.bufferedLength === 0 &&
      (this.section === 'imeiHeader' || this.section === 'frameHeader')
    );
  }

  private completeSection(): TrackerMessage | null {
    const bytes = this.buffer;
    switch (this.section) {
      case 'imeiHeader':
        this.startSection('imei', parseImeiLength(bytes));
        return null;
      case 'imei':
        this.startSection('frameHeader', FRAME_HEADER_LENGTH);
        return { type: 'imei', imei: bytes.toString('latin1') };
      case 'frameHeader':
        this.startSection('frameBody', parseBodyLength(bytes));
        return null;
      case 'frameBody':
        this.startSection('frameHeader', FRAME_HEADER_LENGTH);
        return decodeFrameBody(bytes);
    }
  }

  private startSection(section: Section, length: number): void {
    this.section = section;
    this.buffer = Buffer.alloc(length);
    this.bufferedLength = 0;
  }
}
