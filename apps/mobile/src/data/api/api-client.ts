import { APP_VERSION_HEADER } from '@fti/domain/wire/app-version';
import type { SessionResponse } from '@fti/domain/wire/session';
import type { Platform } from '../platform';
import { ApiError, sendRequest, type RequestOptions } from './http';
import { buildSession, isSessionExpired, saveSession, SESSION_TIMEOUT_MS, type Session } from './session';

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

function createUnauthorizedError(): ApiError {
  return new ApiError(401, { code: 'unauthorized', message: 'Please sign in again' });
}

/** Sends authenticated requests, and renews the short-lived JWT from the sign-in token. */
export class ApiClient {
  private accessToken: Promise<string> | undefined;
  private isClosed = false;

  constructor(
    private readonly platform: Platform,
    private session: Session,
    private readonly onSessionRefused: (error: unknown) => void,
  ) {}

  async request<Result>(path: string, options: RequestOptions<Result> = {}): Promise<Result> {
    const sendWithToken = (token: string): Promise<Result> =>
      sendRequest(this.platform.fetch, this.session.serverUrl + path, {
        ...options,
        headers: {
          ...options.headers,
          authorization: `Bearer ${token}`,
          [APP_VERSION_HEADER]: this.platform.appVersion,
        },
      });
    const usedToken = this.getAccessToken();
    return sendWithToken(await usedToken).catch(async (error: unknown) => {
      if (!isUnauthorized(error)) throw error;
      if (this.accessToken === usedToken) this.accessToken = undefined;
      return sendWithToken(await this.getAccessToken());
    });
  }

  /** Stops renewal and refuses later requests. */
  close(): void {
    this.isClosed = true;
  }

  private getAccessToken(): Promise<string> {
    if (this.isClosed) return Promise.reject(createUnauthorizedError());
    if (isSessionExpired(this.platform, this.session)) this.accessToken = undefined;
    this.accessToken ??= this.renewSession().catch((error: unknown) => {
      this.accessToken = undefined;
      const isRefused = isUnauthorized(error) || isSessionExpired(this.platform, this.session);
      if (isRefused && !this.isClosed) this.onSessionRefused(error);
      throw error;
    });
    return this.accessToken;
  }

  private async renewSession(): Promise<string> {
    const { serverUrl, signInToken, member } = this.session;
    const response = await sendRequest<SessionResponse>(this.platform.fetch, `${serverUrl}/session/refresh`, {
      json: { sign_in_token: signInToken },
      timeoutMs: SESSION_TIMEOUT_MS,
    });
    // A browser's cookie can belong to someone else by now. This outbox must not be sent as them.
    if (response.member.id !== member.id || this.isClosed) throw createUnauthorizedError();
    this.session = buildSession(this.platform, serverUrl, response);
    // The stored sign-in token stays valid, so a device whose storage is full can still send its outbox.
    await saveSession(this.platform, this.session).catch(() => undefined);
    return response.token;
  }
}
