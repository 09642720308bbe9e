import type { ImportOptions, ImportState } from '@fti/domain/wire/imports';
import { useMutation } from '@tanstack/react-query';
import { describeError } from '@/data/errors';
import { useImportApi } from '../use-import';

interface ImportOptionsState {
  options: ImportOptions;
  setOptions: (options: ImportOptions) => void;
  isUpdating: boolean;
  error: string | undefined;
}

/** Shows a choice at once, and requests a new preview for it. */
export function useImportOptions({ id, preview }: ImportState): ImportOptionsState {
  const { changeOptions } = useImportApi();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (options: ImportOptions) => changeOptions(id, options),
    // Requests in one scope run in order, so the last choice is the one that the server keeps.
    scope: { id },
    networkMode: 'always',
  });
  return {
    options: isPending ? variables : preview.options,
    setOptions: (options) => mutate(options),
    isUpdating: isPending,
    error: error ? describeError(error) : undefined,
  };
}
