import { UPDATE_REQUIRED_CODE } from '@fti/domain/wire/app-version';
import { DEACTIVATED_CODE } from '@fti/domain/wire/members';
import type { ErrorResponse } from '@fti/domain/wire/session';

const DEFAULT_TIMEOUT_MS = 60_000;

/** No usable reply: the network, the server or its database is down. A retry may succeed. */
export class UnreachableError extends Error {
  /** `status` is that of a failure response, if there was one. */
  constructor(
    cause: unknown,
    readonly status?: number,
    message = 'This needs a connection. Try again when you are online.',
  ) {
    super(message, { cause });
  }
}

/** The server refused the request. `message` is worded for the user. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly body: ErrorResponse,
  ) {
    super(body.message);
    this.code = body.code;
  }
}

/** Whether the server is too new for this app. It then refuses every request but those that send unsent work. */
export function isUpdateRequired(error: unknown): boolean {
  return error instanceof ApiError && error.code === UPDATE_REQUIRED_CODE;
}

export function isDeactivation(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === DEACTIVATED_CODE;
}

/** Returns the HTTP status with which the server or a proxy failed a request, or undefined if none answered. */
export function getResponseStatus(error: unknown): number | undefined {
  return error instanceof ApiError || error instanceof UnreachableError ? error.status : undefined;
}

export interface RequestOptions<Result> {
  /** A request with `json` or `body` is a POST. */
  json?: unknown;
  body?: RequestInit['body'];
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Reads a successful response. Defaults to JSON. */
  readBody?: (response: Response) => Promise<Result>;
}

function buildQueryString(query: Record<string, string | undefined> = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}

/** Returns the response body, or throws an `ApiError` or an `UnreachableError`. */
export async function sendRequest<Result>(
  fetchUrl: typeof fetch,
  url: string,
  options: RequestOptions<Result> = {},
): Promise<Result> {
  const isJson = options.json !== undefined;
  const body = isJson ? JSON.stringify(options.json) : options.body;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  let failureStatus: number | undefined;
  try {
    const response = await fetchUrl(url + buildQueryString(options.query), {
      method: body === undefined ? 'GET' : 'POST',
      body,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...options.headers },
      credentials: 'include',
      signal: controller.signal,
    });
    if (response.ok) return await (options.readBody?.(response) ?? (response.json() as Promise<Result>));
    failureStatus = response.status;
    const { code, message, ...details } = (await response.json()) as Partial<ErrorResponse>;
    // A proxy or a captive portal can also answer 4xx. Only this server's error format is a refusal.
    if (response.status < 500 && code && message)
      throw new ApiError(response.status, { ...details, code, message });
    throw new Error(`${url} returned status ${response.status}`);
  } catch (error) {
    throw error instanceof ApiError ? error : new UnreachableError(error, failureStatus);
  } finally {
    clearTimeout(timer);
  }
}
