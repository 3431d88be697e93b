// One row of a dealer CSV file.

import { MAX_TOWN_LENGTH, TextSchema } from '@spokewatch/shared';
import * as v from 'valibot';

const MAX_TEXT_LENGTH = 200;
const MAX_PHONE_LENGTH = 30;
// One number of up to 17 digits: the 15 of E.164, and an international prefix.
const DIALED_NUMBER_PATTERN = /^\+?\d{3,17}$/;
const PHONE_SEPARATOR_PATTERN = /[\s()./\p{Dash}]/gu;

function createTextCellSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    TextSchema,
    v.transform(text => text.replace(/\s+/g, ' ')),
    v.maxCodePoints(
      maxLength,
      issue =>
        `must have at most ${maxLength} characters, received ${issue.received}`
    )
  );
}

/** No coordinate reaches 1,000, so a comma is always a decimal separator. */
function createDegreesSchema(
  maxDegrees: number
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    // U+2212 is the typographic minus sign.
    v.regex(
      /^[+\u2212-]?(\d+|\d*[.,]\d+)(e[+-]?\d+)?$/i,
      issue =>
        `must be in decimal degrees, such as 52.0907 or 52,0907, received ${issue.received}`
    ),
    v.transform(text => Number(text.replace(',', '.').replace('\u2212', '-'))),
    v.check(
      degrees => Math.abs(degrees) <= maxDegrees,
      issue =>
        `must be between -${maxDegrees} and ${maxDegrees}, received ${issue.received}`
    )
  );
}

const PhoneCellSchema = v.pipe(
  createTextCellSchema(MAX_PHONE_LENGTH),
  v.check(
    phone =>
      DIALED_NUMBER_PATTERN.test(phone.replace(PHONE_SEPARATOR_PATTERN, '')),
    issue =>
      `must be one phone number, such as +31 30 123 4567, or empty, received ${issue.received}`
  )
);

export const DealerRowSchema = v.object({
  name: createTextCellSchema(MAX_TEXT_LENGTH),
  city: createTextCellSchema(MAX_TOWN_LENGTH),
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
  opensAt: createTextCellSchema(MAX_TEXT_LENGTH),
  address: v.optional(createTextCellSchema(MAX_TEXT_LENGTH)),
  phone: v.optional(PhoneCellSchema),
});
export type DealerRow = v.InferOutput<typeof DealerRowSchema>;
