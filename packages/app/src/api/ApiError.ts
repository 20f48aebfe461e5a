import type { Schemas } from './types';

import { UserFacingError } from '../services/UserFacingError';

// Failures for which the server sends no error body.
const MESSAGE_BY_TRANSPORT_CODE = {
  unreachable: 'Niyam cannot be reached. Check your connection and try again.',
  timeout: 'Niyam took too long to respond. Try again.',
  server_error: 'Something went wrong on our side. Try again.',
};

type TransportErrorCode = keyof typeof MESSAGE_BY_TRANSPORT_CODE;

export type ApiErrorCode = Schemas['ApiError']['code'] | TransportErrorCode;

interface ApiErrorOptions {
  code: ApiErrorCode;
  message: string;
  status?: number;
  fieldErrors?: Record<string, string>;
}

export class ApiError extends UserFacingError {
  readonly code: ApiErrorCode;
  /** The HTTP status, or undefined if no response arrived. */
  readonly status?: number;

  constructor({ code, message, status, fieldErrors }: ApiErrorOptions) {
    super(message, fieldErrors);
    this.code = code;
    this.status = status;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function createTransportError(code: TransportErrorCode, status?: number): ApiError {
  return new ApiError({ code, message: MESSAGE_BY_TRANSPORT_CODE[code], status });
}

// A reverse proxy responds with these while the server behind it is down.
const GATEWAY_STATUSES = [502, 503, 504];

export async function parseErrorResponse(response: Response): Promise<ApiError> {
  const { status } = response;
  const body: Partial<Schemas['ApiError']> | null = await response.json().catch(() => null);
  if (body?.code && body.message) {
    return new ApiError({ code: body.code, message: body.message, status, fieldErrors: body.field_errors });
  }
  return createTransportError(GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'server_error', status);
}
