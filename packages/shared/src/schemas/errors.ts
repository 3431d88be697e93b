import * as v from 'valibot';

/** Every error code of the API, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_passcode: 400,
  unauthorized: 401,
  insurance_required: 403,
  not_found: 404,
  tracker_not_found: 404,
  bike_limit_reached: 409,
  case_closed: 409,
  geofence_limit_reached: 409,
  invalid_status_transition: 409,
  payment_pending: 409,
  policy_already_active: 409,
  quote_expired: 409,
  share_limit_reached: 409,
  theft_case_open: 409,
  tracker_already_paired: 409,
  tracker_locked: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  payment_gateway_unavailable: 503,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

// `code` is any string, so that an installed app accepts the codes of a newer server.
export const ErrorResponseSchema = v.object({
  error: v.object({ code: v.string(), message: v.string() }),
});
