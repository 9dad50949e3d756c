import type {
  InsufficientStockBody,
  InvalidInputBody,
  InvalidTransitionBody,
  PriceChangedBody,
  RateLimitedBody,
  TooManySubmittedOrdersBody,
} from './generatedApi';

/** The server's error body and HTTP status. `status` is null if the server did not answer. */
export type ApiError = {status: number | null; code: string};

type DetailedErrorBody =
  | InsufficientStockBody
  | InvalidInputBody
  | InvalidTransitionBody
  | PriceChangedBody
  | RateLimitedBody
  | TooManySubmittedOrdersBody;

type ErrorDetails<Code> = Code extends DetailedErrorBody['code']
  ? Extract<DetailedErrorBody, {code: Code}>
  : {code: Code};

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

export function hasErrorCode<Code extends string>(
  error: unknown,
  code: Code,
): error is ApiError & ErrorDetails<Code> {
  return isApiError(error) && error.code === code;
}

/** A 4xx proves that the server wrote nothing. After any other failure the outcome is unknown. */
export function isRefusal(error: unknown): boolean {
  return isApiError(error) && error.status !== null && error.status < 500;
}
