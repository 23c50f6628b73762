import { Refusal } from '@toyback/core/api/refusal';

export const OFFLINE = "You're offline";

/** No answer came, so the server may or may not have acted on the request. */
export class NetworkError extends Error {
  constructor(cause?: unknown, message = "We couldn't reach the server. Check your connection and try again.") {
    super(message, { cause });
    this.name = 'NetworkError';
  }
}

export const isRefusal = (error: unknown, code: string): error is Refusal =>
  error instanceof Refusal && error.code === code;

/** Words fit to show, whatever went wrong. */
export const messageOf = (error: unknown): string =>
  error instanceof Refusal || error instanceof NetworkError ? error.message : 'Something went wrong. Try again.';
