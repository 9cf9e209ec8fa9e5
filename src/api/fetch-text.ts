import ky, { HTTPError } from "ky";
import pTimeout, { TimeoutError } from "p-timeout";

import { FetchError, type FetchErrorReason } from "@/models/fetch-error";

export const FETCH_TIMEOUT_MS = 8000;
export const MAX_BODY_LENGTH = 5 * 1024 * 1024;

const client = ky.create({
  retry: 0,
  // ky's timeout ends at the headers; the deadline in fetchText includes the body.
  timeout: false,
  credentials: "omit",
  headers: {
    Accept: "application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8",
    "Cache-Control": "no-cache",
    "User-Agent": "Salewire (feed reader)",
  },
});

function assertBodyLength(length: number, url: string): void {
  if (length > MAX_BODY_LENGTH) {
    throw new FetchError("tooLarge", `Body exceeds MAX_BODY_LENGTH: url=${url}, length=${length}`);
  }
}

async function downloadText(url: string, signal: AbortSignal): Promise<string> {
  const response = await client.get(url, { signal });
  assertBodyLength(Number(response.headers.get("Content-Length")), url);
  const text = await response.text();
  assertBodyLength(text.length, url);
  return text;
}

function classifyError(error: unknown): FetchErrorReason {
  if (error instanceof FetchError) return error.reason;
  if (error instanceof TimeoutError) return "timeout";
  if (!(error instanceof HTTPError)) return "network";
  if (error.response.status === 429) return "rateLimited";
  return error.response.status >= 500 ? "serverError" : "refused";
}

interface FetchTextOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Downloads `url` once, within one deadline. Rejects with FetchError, also when `signal` aborts. */
export async function fetchText(
  url: string,
  { signal, timeoutMs = FETCH_TIMEOUT_MS }: FetchTextOptions = {},
): Promise<string> {
  const controller = new AbortController();
  try {
    // On iOS text() never settles after an abort, so the deadline and `signal` race the download.
    return await pTimeout(downloadText(url, controller.signal), {
      milliseconds: timeoutMs,
      signal,
    });
  } catch (error) {
    controller.abort();
    const reason = classifyError(error);
    throw new FetchError(reason, `Request failed: url=${url}, reason=${reason}`, { cause: error });
  }
}
