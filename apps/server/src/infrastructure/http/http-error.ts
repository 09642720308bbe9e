/** An error with a status code. `message` is sent to the client and shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function createBusyError(): HttpError {
  return new HttpError(429, 'too_many_requests', 'Too many requests. Wait a minute and try again.');
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Please sign in again');
}
