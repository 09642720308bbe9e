import { Rejection } from '@fti/domain/decision/rejection';
import { INVALID_LINK_CODE } from '@fti/domain/wire/session';
import { ApiError, UnreachableError } from './api/http';
import { StorageError } from './storage/local-store';

/** The user closed a question, so the action that asked it stops. It is not a failure. */
export class CancelledError extends Error {}

const USER_FACING_ERRORS = [Rejection, ApiError, UnreachableError, StorageError];

/** Returns a message for the user. A programming error is logged, and its text is not shown. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError && error.code === INVALID_LINK_CODE)
    return 'That link is not valid. Check that all of it was copied.';
  if (USER_FACING_ERRORS.some((errorClass) => error instanceof errorClass)) return (error as Error).message;
  console.error(error);
  return 'Something went wrong. Try again.';
}
