import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPosition } from '../../../../test/factories';
import {
  createRecord,
  encodeFrameHeader,
  encodeImei,
  encodeRawFrame,
  encodeRecordFrame,
  encodeResponseFrame,
  KEEP_ALIVE,
} from '../../../../test/teltonikaFrames';
import { ProtocolError } from '../protocolError';
import { StreamDecoder } from '../streamDecoder';

const IMEI = '350000000000001';
const RECORD = createRecord(createPosition('2027-01-08T12:00:00Z'));
const RECORD_DATA = encodeRecordFrame([RECORD]).subarray(8, -4);
const MAX_DATA_LENGTH = 32 * 1024;
const PROPERTY_OPTIONS = { seed: 8012, numRuns: 500 };

/** Returns the messages that `chunks` decode to, followed by the error if one is thrown. */
function decodeChunks(chunks) {
  const decoder = new StreamDecoder();
  const messages = [];
  try {
    for (const chunk of chunks) {
      for (const message of decoder.decodeChunk(chunk)) {
        messages.push(message);
      }
    }
    return { messages, error: null };
  } catch (error) {
    return { messages, error };
  }
}

function decodeFrame(frame) {
  const stream = Buffer.concat([encodeImei(IMEI), frame]);
  const [, message] = [...new StreamDecoder().decodeChunk(stream)];
  return message;
}

/** Splits `stream` into chunks whose lengths cycle through `chunkLengths`. */
function splitStream(stream, chunkLengths) {
  const chunks = [];
  for (let offset = 0; offset < stream.length;) {
    const chunkLength = chunkLengths[chunks.length % chunkLengths.length];
    chunks.push(stream.subarray(offset, offset + chunkLength));
    offset += chunkLength;
  }
  return chunks;
}

describe('StreamDecoder', () => {
  it('decodes each field of a Codec 8 record', () => {
    const fields = [
      '0801', // Codec id and record count
      '000001a2f52b867b', // Timestamp
      '01', // Priority
      'fc44ccc0', // Longitude
      '1fcc9060', // Latitude
      'fffb', // Altitude
      '010e', // Heading
      '0b', // Satellites
      '0017', // Speed
      'f002', // Trigger and total element count
      '01f001', // 1-byte elements
      '01b60009', // 2-byte elements
      '0000', // 4-byte and 8-byte elements
      '01', // Record count
    ];

    const { records } = decodeFrame(
      encodeRawFrame(Buffer.from(fields.join(''), 'hex'))
    );

    expect(records).toEqual([
      {
        timestampMs: Date.parse('2027-01-08T12:00:00.123Z'),
        priority: 1,
        lon: -6.26,
        lat: 53.35,
        altitudeM: -5,
        headingDegrees: 270,
        satelliteCount: 11,
        speedKmh: 23,
        triggerElementId: 240,
        elements: new Map([
          [240, Buffer.of(1)],
          [182, Buffer.of(0, 9)],
        ]),
      },
    ]);
  });

  it('decodes a frame with 32 KiB of data that arrives one byte at a time', () => {
    const text = 'x'.repeat(MAX_DATA_LENGTH - 8);
    const stream = Buffer.concat([encodeImei(IMEI), encodeResponseFrame(text)]);

    const { messages } = decodeChunks(splitStream(stream, [1]));

    expect(messages[1]).toEqual({ type: 'response', text });
  });

  it('refuses an oversized frame as soon as its header arrives', () => {
    expect(() => decodeFrame(encodeFrameHeader(MAX_DATA_LENGTH + 1))).toThrow(
      'Frame data length must be at most 32768, received 32769'
    );
  });

  it.each([0, 33])('refuses an IMEI length of %i', imeiLength => {
    const { error } = decodeChunks([Buffer.of(0, imeiLength)]);

    expect(error.message).toBe(
      `IMEI length must be between 1 and 32, received ${imeiLength}`
    );
  });

  it('refuses a preamble that is not zero', () => {
    expect(() => decodeFrame(Buffer.of(0, 0, 0, 1, 0, 0, 0, 3))).toThrow(
      'Frame preamble must be 0, received 1'
    );
  });

  it.each([
    ['no data', Buffer.of(), 'has 0 bytes, expected at least 1'],
    ['an unsupported codec', Buffer.of(0x10, 0, 0), 'received 0x10'],
    [
      'a truncated record',
      RECORD_DATA.subarray(0, 20),
      'has 20 bytes, expected at least 21',
    ],
    [
      'two different record counts',
      Buffer.of(0x08, 0, 1),
      'count must be 0, received 1',
    ],
    [
      'bytes after the record count',
      Buffer.of(0x08, 0, 0, 0),
      'has 4 bytes, expected 3',
    ],
  ])('refuses a frame with %s', (_, data, expectedMessage) => {
    expect(() => decodeFrame(encodeRawFrame(data))).toThrow(expectedMessage);
  });
});

describe('StreamDecoder properties', () => {
  function createBytesArbitrary(minLength, maxLength) {
    return fc
      .uint8Array({ minLength, maxLength, size: 'max' })
      .map(bytes => Buffer.from(bytes));
  }

  function createRecordFrameArbitrary(codecName) {
    const elementId = fc.nat(codecName === '8E' ? 0xffff : 0xff);
    const valueLength =
      codecName === '8E' ? fc.nat(12) : fc.constantFrom(1, 2, 4, 8);
    const value = valueLength.chain(length =>
      createBytesArbitrary(length, length)
    );
    const degrees = fc.integer().map(units => units / 1e7);
    const record = fc.record({
      timestampMs: fc.maxSafeNat(),
      priority: fc.nat(0xff),
      lon: degrees,
      lat: degrees,
      altitudeM: fc.integer({ min: -0x8000, max: 0x7fff }),
      headingDegrees: fc.nat(0xffff),
      satelliteCount: fc.nat(0xff),
      speedKmh: fc.nat(0xffff),
      triggerElementId: elementId,
      elements: fc
        .array(fc.tuple(elementId, value))
        .map(entries => new Map(entries)),
    });
    return fc.array(record, { maxLength: 4 }).map(records => ({
      bytes: encodeRecordFrame(records, codecName),
      messages: [{ type: 'records', records }],
    }));
  }

  const keepAlive = fc.constant({ bytes: KEEP_ALIVE, messages: [] });
  const imei = {
    bytes: encodeImei(IMEI),
    messages: [{ type: 'imei', imei: IMEI }],
  };
  const responseFrame = createBytesArbitrary(0, 40).map(payload => {
    const text = payload.toString('latin1');
    return {
      bytes: encodeResponseFrame(text),
      messages: [{ type: 'response', text }],
    };
  });
  const validFrame = fc.oneof(
    createRecordFrameArbitrary('8'),
    createRecordFrameArbitrary('8E'),
    responseFrame
  );
  const chunkLengths = fc.array(fc.integer({ min: 1, max: 150 }), {
    minLength: 1,
  });

  // Random bytes rarely pass the header and the CRC, so this also corrupts data inside a valid envelope.
  const corruptedFrame = fc
    .tuple(validFrame, fc.nat(), fc.nat(0xff))
    .map(([frame, index, value]) => {
      const data = Buffer.from(frame.bytes.subarray(8, -4));
      data[index % data.length] = value;
      return encodeRawFrame(data);
    });
  const randomBytes = createBytesArbitrary(0, 200);
  const arbitraryStream = fc.oneof(
    randomBytes,
    fc
      .array(
        fc.oneof(randomBytes, randomBytes.map(encodeRawFrame), {
          arbitrary: corruptedFrame,
          weight: 6,
        })
      )
      .map(frames => Buffer.concat([imei.bytes, ...frames]))
  );

  it('decodes every valid stream to its messages, wherever it is split', () => {
    fc.assert(
      fc.property(
        fc.array(keepAlive, { maxLength: 2 }),
        fc.array(fc.oneof(validFrame, keepAlive)),
        chunkLengths,
        (partsBeforeImei, partsAfterImei, lengths) => {
          const parts = [...partsBeforeImei, imei, ...partsAfterImei];
          const stream = Buffer.concat(parts.map(part => part.bytes));

          expect(decodeChunks(splitStream(stream, lengths))).toEqual({
            messages: parts.flatMap(part => part.messages),
            error: null,
          });
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  it('throws no error other than ProtocolError for arbitrary bytes', () => {
    fc.assert(
      fc.property(arbitraryStream, stream => {
        expect(decodeChunks([stream]).error).toBeOneOf([
          null,
          expect.any(ProtocolError),
        ]);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('gives the same result for arbitrary bytes, wherever they are split', () => {
    fc.assert(
      fc.property(arbitraryStream, chunkLengths, (stream, lengths) => {
        expect(decodeChunks(splitStream(stream, lengths))).toEqual(
          decodeChunks([stream])
        );
      }),
      PROPERTY_OPTIONS
    );
  });

  it('detects every inverted bit in the data or the CRC of a frame', () => {
    fc.assert(
      fc.property(
        validFrame,
        fc.nat(),
        fc.nat(7),
        ({ bytes }, byteIndex, bitIndex) => {
          const frame = Buffer.from(bytes);
          const body = frame.subarray(8);
          body[byteIndex % body.length] ^= 1 << bitIndex;

          expect(() => decodeFrame(frame)).toThrow('Frame CRC must be');
        }
      ),
      PROPERTY_OPTIONS
    );
  });
});
