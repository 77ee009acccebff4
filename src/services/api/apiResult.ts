export type ApiFailure =
  /** No response: the phone is offline, or the request timed out. */
  | {kind: 'unreachable'}
  | {kind: 'unauthorized'}
  | {kind: 'premium_required'}
  | {kind: 'not_found'}
  | {kind: 'rate_limited'; retryAfterMs: number}
  /** A 5xx status. */
  | {kind: 'unavailable'}
  /** A defect, such as a rejected request body or an invalid response. It is already reported. */
  | {kind: 'unexpected'};

export type ApiResult<Data = unknown> = {kind: 'ok'; data: Data} | ApiFailure;
