// Messages of the WebSocket at /push.

import * as v from 'valibot';
import { AlertSchema } from './alerts';
import { IdSchema } from './common';

export const PUSH_PATH = '/push';
export const PUSH_UNAUTHORIZED_CLOSE_CODE = 4401;

// React Native's WebSocket does not expose ping frames to JavaScript, so the
// phone detects a dead connection with the `ping` and `pong` messages.
export const PushClientMessageSchema = v.variant('type', [
  v.object({ type: v.literal('register'), token: v.string() }),
  v.object({ type: v.literal('ack'), alertId: IdSchema }),
  v.object({ type: v.literal('ping') }),
]);
export type PushClientMessage = v.InferOutput<typeof PushClientMessageSchema>;

export const PushServerMessageSchema = v.variant('type', [
  v.object({ type: v.literal('registered') }),
  v.object({ type: v.literal('alert'), alert: AlertSchema }),
  v.object({ type: v.literal('pong') }),
]);
export type PushServerMessage = v.InferOutput<typeof PushServerMessageSchema>;
