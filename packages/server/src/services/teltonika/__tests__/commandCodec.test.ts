import { expect, it } from 'vitest';
import { encodeRawFrame } from '../../../../test/teltonikaFrames';
import { encodeCommand } from '../commandCodec';

it('encodes a command as a Codec 12 frame of type 5', () => {
  const expectedData = Buffer.concat([
    Buffer.of(0x0c, 1, 5, 0, 0, 0, 6),
    Buffer.from('getver'),
    Buffer.of(1),
  ]);

  expect(encodeCommand('getver')).toEqual(encodeRawFrame(expectedData));
});
