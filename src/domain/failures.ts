/** A failure whose `code` has a translation under `errors`. */
export class CodedError extends Error {
  constructor(
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** For a failure that the user cannot act on and that loses nothing. */
export function logError(error: unknown): void {
  console.warn(error instanceof Error ? error.message : error);
}
