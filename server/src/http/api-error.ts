interface ApiErrorOptions extends ErrorOptions {
  /** Sent as the `Retry-After` header. */
  retryAfterSeconds?: number;
}

/** An error whose `code` and `message` are sent to the client as `{ error: { code, message } }`. */
export class ApiError extends Error {
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
