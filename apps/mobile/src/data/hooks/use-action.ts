import { useRef, useState } from 'react';
import { CancelledError, describeError } from '../errors';

export interface Action<Arguments extends unknown[]> {
  /** Ignored while a previous call is running, so a double tap acts once. */
  run: (...args: Arguments) => void;
  isRunning: boolean;
  /** The last failure, worded for the user. */
  error: string | undefined;
}

/** Tracks an asynchronous event handler, such as a button that queues or sends a command. */
export function useAction<Arguments extends unknown[] = []>(
  perform: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const isRunningRef = useRef(false);
  const [state, setState] = useState<Omit<Action<Arguments>, 'run'>>({ isRunning: false, error: undefined });

  async function runOnce(args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: undefined });
    const error = await perform(...args).then(
      () => undefined,
      (cause: unknown) => (cause instanceof CancelledError ? undefined : describeError(cause)),
    );
    isRunningRef.current = false;
    setState({ isRunning: false, error });
  }

  return { ...state, run: (...args) => void runOnce(args) };
}
