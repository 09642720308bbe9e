import type { RequestOptions } from '@/data/api/http';
import { readResponseBytes } from '@/data/api/read-response-bytes';
import { useAction, type Action } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import type { DownloadedFile } from '@/device/downloaded-file';
import { saveFile } from '@/device/save-file';

const DOWNLOAD_TIMEOUT_MS = 20 * 60_000;

type DownloadOptions = Pick<RequestOptions<DownloadedFile>, 'query' | 'json'>;

async function readDownload(response: Response): Promise<DownloadedFile> {
  const disposition = response.headers.get('content-disposition') ?? '';
  return {
    name: /filename="([\w.-]+)"/.exec(disposition)?.[1] ?? 'download',
    mimeType: response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
    bytes: await readResponseBytes(response),
  };
}

/** Downloads a file from an authenticated route, and hands it to the browser or the phone's share sheet. */
export function useDownload(onSaved?: () => void): Action<[path: string, options?: DownloadOptions]> {
  const { api } = useClient();
  return useAction(async (path: string, options?: DownloadOptions) => {
    await saveFile(
      await api.request(path, { ...options, timeoutMs: DOWNLOAD_TIMEOUT_MS, readBody: readDownload }),
    );
    onSaved?.();
  });
}
