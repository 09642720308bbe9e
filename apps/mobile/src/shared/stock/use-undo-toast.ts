import { describeError } from '@/data/errors';
import { useShowToast } from '@/ui/toast';

interface Undo {
  perform: () => Promise<void>;
  successMessage: string;
}

/** Returns a function that shows `message`, with an Undo button when given `undo`. */
export function useUndoToast(): (message: string, undo: Undo | undefined) => void {
  const showToast = useShowToast();

  /** Runs after the form is gone, so it reports through a toast. */
  function runUndo({ perform, successMessage }: Undo): void {
    perform().then(
      () => showToast({ message: successMessage }),
      (error: unknown) => showToast({ message: `Not undone: ${describeError(error)}`, isError: true }),
    );
  }

  return (message, undo) =>
    showToast({ message, action: undo && { label: 'Undo', onPress: () => runUndo(undo) } });
}
