import { useState } from 'react';
import { ApiError, UnreachableError } from '@/data/api/http';
import { useAction, type Action } from '@/data/hooks/use-action';

interface EntryRequest extends Action<[]> {
  /** The `code` of the server's refusal. */
  errorCode: string | undefined;
  clearError: () => void;
}

/** Like `useAction`, with the errors of the signed-out screens. */
export function useEntryRequest(sendRequest: () => Promise<unknown>): EntryRequest {
  const [failure, setFailure] = useState<unknown>();
  const action = useAction(async () => {
    setFailure(undefined);
    await sendRequest().catch((error: unknown) => {
      setFailure(error);
      throw error;
    });
  });
  const message = failure instanceof UnreachableError ? "Can't reach sign-in, try again" : action.error;
  return {
    ...action,
    error: failure === undefined ? undefined : message,
    errorCode: failure instanceof ApiError ? failure.code : undefined,
    clearError: () => setFailure(undefined),
  };
}
