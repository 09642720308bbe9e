import type { ImportKind } from '@fti/domain/wire/import-fields';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_IMPORT_FILE_BYTES,
  type ImportOptions,
  type ImportState,
  type UndoState,
} from '@fti/domain/wire/imports';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { ApiError, type RequestOptions } from '@/data/api/http';
import { useClient } from '@/data/hooks/use-client';
import { toServerQuery, type ServerQuery } from '@/data/hooks/use-server-query';
import type { PickedFile } from '@/device/pick-files';

export const IMPORTS_PATH = '/api/imports';
const PROGRESS_INTERVAL_MS = 500;
const PREVIEW_TIMEOUT_MS = 5 * 60_000;

function getQueryKey(importId: string): string[] {
  return ['import', importId];
}

/** Reads an import or an undo, and follows its progress while it runs. */
export function useImportState(importId: string): ServerQuery<ImportState | UndoState> {
  const { api } = useClient();
  const result = useQuery({
    queryKey: getQueryKey(importId),
    queryFn: () => api.request<ImportState | UndoState>(`${IMPORTS_PATH}/${encodeURIComponent(importId)}`),
    refetchInterval: ({ state }) => state.data?.status === 'running' && PROGRESS_INTERVAL_MS,
  });
  return toServerQuery(result);
}

interface ImportApi {
  uploadFile: (kind: ImportKind, file: PickedFile) => Promise<ImportState>;
  changeOptions: (importId: string, options: ImportOptions) => Promise<ImportState>;
  previewUndo: (importId: string) => Promise<UndoState>;
  confirmPlan: (state: ImportState | UndoState) => Promise<ImportState | UndoState>;
}

/** Each request stores its response as the state that `useImportState` returns. */
export function useImportApi(): ImportApi {
  const { api } = useClient();
  const queryClient = useQueryClient();

  async function requestState<State extends ImportState | UndoState>(
    path: string,
    options: RequestOptions<State>,
  ): Promise<State> {
    const state = await api.request(IMPORTS_PATH + path, { ...options, timeoutMs: PREVIEW_TIMEOUT_MS });
    // A read that started earlier would overwrite the response with the previous plan.
    await queryClient.cancelQueries({ queryKey: getQueryKey(state.id) });
    queryClient.setQueryData(getQueryKey(state.id), state);
    void queryClient.invalidateQueries({ queryKey: [IMPORTS_PATH] });
    return state;
  }

  return {
    async uploadFile(kind, file) {
      if ((file.byteCount ?? 0) > MAX_IMPORT_FILE_BYTES)
        throw new ApiError(413, { code: 'file_too_large', message: FILE_TOO_LARGE_MESSAGE });
      return requestState('', {
        query: { kind, file_name: file.name },
        headers: { 'content-type': 'application/octet-stream' },
        body: await file.readBytes(),
      });
    },
    changeOptions: (importId, options) => requestState(`/${importId}/preview`, { json: options }),
    previewUndo: (importId) => requestState(`/${importId}/undo`, { json: {} }),
    confirmPlan: ({ id, plan_id }) =>
      requestState(`/${id}/confirm`, { json: { plan_id } }).catch(async (error: unknown) => {
        // The plan may have been replaced, or only the reply lost.
        await queryClient.invalidateQueries({ queryKey: getQueryKey(id) });
        throw error;
      }),
  };
}
