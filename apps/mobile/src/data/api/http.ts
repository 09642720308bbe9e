import { UPDATE_REQUIRED_CODE } from '@fti/domain/wire/app-version';
import { DEACTIVATED_CODE } from '@fti/domain/wire/members';
import type { ErrorResponse } from '@fti/domain/wire/session';
import { readResponseBytes } from './read-response-bytes';

const DEFAULT_TIMEOUT_MS = 60_000;
/** `fetch` reports no upload progress, so a JSON body gets the time that it takes at this rate. */
const MIN_UPLOAD_CHARACTERS_PER_MS = 2;
/** 502, 503 and 504 say that the server or its database is down, whatever the request. */
const SERVER_FAILURE_STATUSES = [413, 500];

/** No usable reply: the network, the server or its database is down. A retry may succeed. */
export class UnreachableError extends Error {
  /** `status` is that of a failure response, if there was one. */
  constructor(
    cause: unknown,
    readonly status?: number,
    message = SERVER_FAILURE_STATUSES.includes(status ?? 0)
      ? 'The server failed. Try again, and tell your admin if it keeps failing.'
      : 'This needs a connection. Try again when you are online.',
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

/** Whether the server, or a proxy before it, failed on the request. What was in it may be the cause. */
export function isServerFailure(error: unknown): boolean {
  return SERVER_FAILURE_STATUSES.includes(getResponseStatus(error) ?? 0);
}

/** Whether no request gets through for now. */
export function isOfflineError(error: unknown): boolean {
  return error instanceof UnreachableError && !isServerFailure(error);
}

export interface RequestOptions<Result> {
  /** A request with `json` or `body` is a POST. */
  json?: unknown;
  body?: RequestInit['body'];
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  /** How long to wait for the reply, and then for each further piece of it. */
  timeoutMs?: number;
  /** Converts a successful response, once all of its `bytes` have arrived. Defaults to JSON. */
  parseBody?: (bytes: Uint8Array<ArrayBuffer>, headers: Headers) => Result;
  /** Called when the reply starts to arrive. */
  onResponse?: () => void;
}

function buildQueryString(query: Record<string, string | undefined> = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}

function parseJson<Result>(bytes: Uint8Array): Result {
  return JSON.parse(new TextDecoder().decode(bytes)) as Result;
}

/** A proxy or a captive portal can also answer 4xx. Only this server's error format is a refusal. */
function createResponseError({ status, headers }: Response, bytes: Uint8Array): Error {
  const isJson = headers.get('content-type')?.includes('json');
  const { code, message, ...details } = isJson ? parseJson<Partial<ErrorResponse>>(bytes) : {};
  if (status < 500 && code && message) return new ApiError(status, { ...details, code, message });
  return new UnreachableError(`Status ${status}`, status);
}

/** Returns the response body, or throws an `ApiError` or an `UnreachableError`. */
export async function sendRequest<Result>(
  fetchUrl: typeof fetch,
  url: string,
  options: RequestOptions<Result> = {},
): Promise<Result> {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, parseBody = parseJson<Result> } = options;
  const json = options.json === undefined ? undefined : JSON.stringify(options.json);
  const body = json ?? options.body;
  const controller = new AbortController();
  let timer = setTimeout(
    () => controller.abort(),
    timeoutMs + (json?.length ?? 0) / MIN_UPLOAD_CHARACTERS_PER_MS,
  );
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  try {
    const response = await fetchUrl(url + buildQueryString(options.query), {
      method: body === undefined ? 'GET' : 'POST',
      body,
      headers: { ...(json !== undefined && { 'content-type': 'application/json' }), ...options.headers },
      credentials: 'include',
      signal: controller.signal,
    });
    options.onResponse?.();
    restartTimer();
    const bytes = await readResponseBytes(response, restartTimer);
    if (response.ok) return parseBody(bytes, response.headers);
    throw createResponseError(response, bytes);
  } catch (error) {
    throw error instanceof ApiError || error instanceof UnreachableError
      ? error
      : new UnreachableError(error);
  } finally {
    clearTimeout(timer);
  }
}
