import * as v from 'valibot';
import {
  createListSchema,
  IdSchema,
  TextSchema,
  TimestampSchema,
} from './common';

export const MAX_BIKES_PER_OWNER = 10;
export const MAX_NICKNAME_LENGTH = 40;
export const MAX_PAIRING_CODE_LENGTH = 64;

/** Returns the form in which frame numbers and tracker codes are compared: upper case, without whitespace or hyphens. */
export function normalizePairingCode(code: string): string {
  // U+2010 to U+2015 are the dashes that smart punctuation substitutes for a hyphen.
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** A frame number or a tracker code. */
export const PairingCodeSchema = v.pipe(
  TextSchema,
  v.maxLength(MAX_PAIRING_CODE_LENGTH),
  v.check(
    code => normalizePairingCode(code) !== '',
    'Invalid length: Expected at least one letter or digit'
  )
);

export const NicknameSchema = v.pipe(
  TextSchema,
  v.nonEmpty(),
  v.maxCodePoints(MAX_NICKNAME_LENGTH)
);

export const BikeSchema = v.object({
  id: IdSchema,
  ownerId: IdSchema,
  trackerId: IdSchema,
  frameNumber: v.string(),
  nickname: v.string(),
  pairedAt: TimestampSchema,
  state: v.picklist(['active', 'stolen', 'unpaired']),
});
export type Bike = v.InferOutput<typeof BikeSchema>;

export const BikeListSchema = createListSchema(BikeSchema);

export const PairBikeRequestSchema = v.object({
  frameNumber: PairingCodeSchema,
  trackerCode: PairingCodeSchema,
  nickname: NicknameSchema,
});
export type PairBikeRequest = v.InferOutput<typeof PairBikeRequestSchema>;

export const RenameBikeRequestSchema = v.object({ nickname: NicknameSchema });
export type RenameBikeRequest = v.InferOutput<typeof RenameBikeRequestSchema>;
