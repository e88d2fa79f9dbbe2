import axios, { isAxiosError } from "axios";
import axiosRetry, { exponentialDelay, isNetworkError, retryAfter } from "axios-retry";
import { describeError } from "../errors.ts";
import { HOUR_MS } from "../time.ts";

const RETRY_COUNT = 2;
const MAX_BODY_BYTES = 10_000_000;
const MAX_RETRY_AFTER_MS = HOUR_MS;

/** A failed agency request. It holds no headers, so it is safe to log. */
export class UpstreamError extends Error {
  readonly status: number | undefined;
  /** The `Retry-After` delay, or 0 when the response had none. */
  readonly retryAfterMs: number;

  constructor(url: string, cause: unknown) {
    super(`GET ${url} failed: ${describeError(cause)}`);
    this.status = isAxiosError(cause) ? cause.response?.status : undefined;
    this.retryAfterMs = isAxiosError(cause) ? Math.min(retryAfter(cause), MAX_RETRY_AFTER_MS) : 0;
  }
}

export function getRetryAfterMs(error: unknown): number {
  if (error instanceof AggregateError) return Math.max(0, ...error.errors.map(getRetryAfterMs));
  return error instanceof UpstreamError ? error.retryAfterMs : 0;
}

/** Requests a path under the base URL, or an absolute link on the same origin. */
export type FetchJson = (url: string, params?: Record<string, string | number>) => Promise<unknown>;

type JsonFetcherOptions = {
  baseUrl: string;
  headers: Record<string, string | undefined>;
  timeoutMs: number;
  /** Aborts every pending request at shutdown. */
  signal: AbortSignal;
};

export function createJsonFetcher(options: JsonFetcherOptions): FetchJson {
  const { baseUrl, headers, timeoutMs, signal } = options;
  const { origin } = new URL(baseUrl);

  // Links and redirects come from responses, and `headers` can hold an API key.
  function assertSameOrigin(url: string) {
    if (new URL(url, baseUrl).origin !== origin) throw new Error(`URL is outside ${origin}`);
  }

  const http = axios.create({
    baseURL: baseUrl,
    headers,
    timeout: timeoutMs,
    maxContentLength: MAX_BODY_BYTES,
    maxRedirects: 3,
    beforeRedirect: (redirect) => assertSameOrigin(String(redirect.href)),
  });
  axiosRetry(http, {
    retries: RETRY_COUNT,
    retryDelay: exponentialDelay,
    // The poll schedule honors Retry-After; sleeping here would hold the poll open.
    retryCondition: (error) =>
      isNetworkError(error) || ((error.response?.status ?? 0) >= 500 && retryAfter(error) === 0),
  });

  return async (url, params) => {
    // axios's `timeout` does not bound a body that arrives slowly.
    const deadline = AbortSignal.timeout(2 * timeoutMs);
    try {
      assertSameOrigin(url);
      const response = await http.get<unknown>(url, {
        params,
        signal: AbortSignal.any([signal, deadline]),
      });
      return response.data;
    } catch (error) {
      throw new UpstreamError(url, deadline.aborted ? deadline.reason : error);
    }
  };
}
