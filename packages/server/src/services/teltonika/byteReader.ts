import { ProtocolError } from './protocolError';

/** Reads big-endian fields in sequence. Throws ProtocolError for a read past the end of `data`. */
export class ByteReader {
  private offset = 0;

  constructor(private readonly data: Buffer) {}

  /** `byteCount` is between 1 and 6. */
  readUint(byteCount: number): number {
    return this.data.readUIntBE(this.advanceOffset(byteCount), byteCount);
  }

  /** `byteCount` is between 1 and 6. */
  readInt(byteCount: number): number {
    return this.data.readIntBE(this.advanceOffset(byteCount), byteCount);
  }

  readUint64(): bigint {
    return this.data.readBigUInt64BE(this.advanceOffset(8));
  }

  readBytes(byteCount: number): Buffer {
    const startOffset = this.advanceOffset(byteCount);
    return this.data.subarray(startOffset, startOffset + byteCount);
  }

  assertEndOfData(): void {
    if (this.offset !== this.data.length) {
      throw new ProtocolError(
        `Frame data has ${this.data.length} bytes, expected ${this.offset}`
      );
    }
  }

  /** Returns the previous offset. */
  private advanceOffset(byteCount: number): number {
    const startOffset = this.offset;
    this.offset += byteCount;
    if (this.offset > this.data.length) {
      throw new ProtocolError(
        `Frame data has ${this.data.length} bytes, expected at least ${this.offset}`
      );
    }
    return startOffset;
  }
}
