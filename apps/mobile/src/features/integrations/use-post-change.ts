import { useQueryClient } from '@tanstack/react-query';
import { useClient } from '@/data/hooks/use-client';

/** Returns a function that posts to `basePath` or below it, and resolves once `basePath` has been read again. */
export function usePostChange(basePath: string): <Result>(subpath: string, body?: object) => Promise<Result> {
  const { api } = useClient();
  const queryClient = useQueryClient();
  return async <Result>(subpath: string, body: object = {}) => {
    const result = await api.request<Result>(basePath + subpath, { json: body });
    await queryClient.invalidateQueries({ queryKey: [basePath] });
    return result;
  };
}
