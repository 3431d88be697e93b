// The owner's wording for each error code.

import {
  MAX_ACTIVE_SHARES_PER_BIKE,
  MAX_BIKES_PER_OWNER,
  MAX_GEOFENCES_PER_OWNER,
} from '@spokewatch/shared';
import { RequestError, type RequestErrorCode } from '../services/requestError';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_FAILURE_MESSAGE =
  "Spokewatch isn't responding right now. Please try again in a moment.";

const MESSAGE_BY_ERROR_CODE: Record<RequestErrorCode, string> = {
  network_error:
    "We can't reach Spokewatch. Check your connection and try again.",
  timeout: 'This is taking too long. Check your connection and try again.',
  invalid_response: SERVER_FAILURE_MESSAGE,
  internal_error: SERVER_FAILURE_MESSAGE,
  service_unavailable: SERVER_FAILURE_MESSAGE,
  invalid_input:
    "Something you entered isn't right. Please check it and try again.",
  invalid_passcode:
    'That code is wrong or has expired. Check your latest email, or send a new code.',
  unauthorized: 'Please sign in again.',
  insurance_required: "Your insurance doesn't cover this.",
  not_found: 'This is no longer available.',
  tracker_not_found:
    "That frame number and tracker code don't match a bike. Check both and try again.",
  bike_limit_reached: `You can have up to ${MAX_BIKES_PER_OWNER} bikes. Unpair one to add another.`,
  case_closed: 'This case has already been closed.',
  geofence_limit_reached: `You can have up to ${MAX_GEOFENCES_PER_OWNER} areas. Delete one to add another.`,
  invalid_status_transition: GENERIC_MESSAGE,
  payment_pending:
    'A payment for this bike is still open. Finish it first, or wait until it expires.',
  policy_already_active: 'This bike already has that cover.',
  quote_expired:
    "The price has changed since this quote. You haven't been charged.",
  share_limit_reached: `You can have up to ${MAX_ACTIVE_SHARES_PER_BIKE} active links. Revoke one to create another.`,
  theft_case_open: "You can't unpair this bike until its theft case is closed.",
  tracker_already_paired:
    'This bike is already paired with an account. Its current owner needs to unpair it first.',
  tracker_locked:
    "This bike is locked and can't be paired. Please contact your dealer.",
  payload_too_large: 'That is too long. Please shorten it and try again.',
  rate_limited: 'Too many attempts. Please wait a while and try again.',
  mail_unavailable:
    "We couldn't send the email. Check the address and try again in a moment.",
  payment_gateway_unavailable:
    "We can't reach the payment service. Please try again in a moment.",
};

export function getUserMessage(error: unknown): string {
  // A newer server can send a code that this version does not know.
  return (
    (error instanceof RequestError && MESSAGE_BY_ERROR_CODE[error.code]) ||
    GENERIC_MESSAGE
  );
}
