export type FetchErrorReason =
  | "timeout"
  | "network"
  | "refused"
  | "rateLimited"
  | "serverError"
  | "notFeed"
  | "tooLarge"
  | "storage";

/** A failure to download, parse or store a feed. */
export class FetchError extends Error {
  constructor(
    readonly reason: FetchErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "FetchError";
  }
}

/** The HTTP and storage layers throw FetchError, so any other error comes from feed content. */
export function getErrorReason(error: unknown): FetchErrorReason {
  return error instanceof FetchError ? error.reason : "notFeed";
}
