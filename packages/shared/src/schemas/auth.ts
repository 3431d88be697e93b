import * as v from 'valibot';
import { TextSchema } from './common';
import { UserSchema } from './users';

export const PASSCODE_LENGTH = 8;
export const PASSCODE_LIFETIME_MINUTES = 10;

export const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(254),
  v.toLowerCase(),
  v.rfcEmail()
);

export const PasscodeSchema = v.pipe(
  v.string(),
  v.transform(code => code.replace(/\s/g, '')),
  v.digits('Invalid digits: Expected only 0-9'),
  v.length(PASSCODE_LENGTH)
);

export const PasscodeRequestSchema = v.object({ email: EmailSchema });

export const SignInRequestSchema = v.object({
  email: EmailSchema,
  code: PasscodeSchema,
  deviceId: v.pipe(TextSchema, v.nonEmpty(), v.maxLength(200)),
});
export type SignInRequest = v.InferOutput<typeof SignInRequestSchema>;

export const SignInResponseSchema = v.object({
  token: v.string(),
  user: UserSchema,
});
export type SignInResponse = v.InferOutput<typeof SignInResponseSchema>;

export const SignOutRequestSchema = v.object({
  allDevices: v.optional(v.boolean(), false),
});
export type SignOutRequest = v.InferOutput<typeof SignOutRequestSchema>;
