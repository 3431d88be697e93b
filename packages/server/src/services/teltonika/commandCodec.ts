// Codec 12, which carries text commands and their responses.

import type { ByteReader } from './byteReader';
import { encodeFrame } from './framing';

export const CODEC_12 = 0x0c;
const COMMAND_TYPE = 0x05;
const MESSAGE_COUNT = 1;

export function encodeCommand(command: string): Buffer {
  const commandLength = Buffer.alloc(4);
  commandLength.writeUInt32BE(command.length);
  return encodeFrame(
    Buffer.concat([
      Buffer.of(CODEC_12, MESSAGE_COUNT, COMMAND_TYPE),
      commandLength,
      Buffer.from(command, 'ascii'),
      Buffer.of(MESSAGE_COUNT),
    ])
  );
}

/** Reads the frame data that follows the codec id. The payload can be binary, so each byte becomes one character. */
export function readMessageText(reader: ByteReader): string {
  // Skips the message count and the message type.
  reader.readBytes(2);
  const textLength = reader.readUint(4);
  return reader.readBytes(textLength).toString('latin1');
}
