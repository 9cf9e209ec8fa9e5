import PQueue from "p-queue";

export const MAX_CONCURRENT_FETCHES = 6;

const PRIORITIES = { typedSearch: 2, inFeatured: 1, inSearch: 0 };

type RequestKind = keyof typeof PRIORITIES;

/** Limits the feed requests of the whole app. Requests of one kind start in insertion order. */
export class RequestQueue {
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_FETCHES });

  addRequest<Result>(kind: RequestKind, request: () => Promise<Result>): Promise<Result> {
    // There is no timeout; throwOnTimeout only removes void from the return type.
    return this.queue.add(request, { priority: PRIORITIES[kind], throwOnTimeout: true });
  }
}
