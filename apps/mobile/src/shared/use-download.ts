import type { RequestOptions } from '@/data/api/http';
import { useAction, type Action } from '@/data/hooks/use-action';
import { useClient } from '@/data/hooks/use-client';
import type { DownloadedFile } from '@/device/downloaded-file';
import { saveFile } from '@/device/save-file';

const DOWNLOAD_TIMEOUT_MS = 20 * 60_000;

type DownloadOptions = Pick<RequestOptions<DownloadedFile>, 'query' | 'json'>;

function toDownloadedFile(bytes: DownloadedFile['bytes'], headers: Headers): DownloadedFile {
  const disposition = headers.get('content-disposition') ?? '';
  return {
    name: /filename="([\w.-]+)"/.exec(disposition)?.[1] ?? 'download',
    mimeType: headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
    bytes,
  };
}

/** Downloads a file from an authenticated route, and hands it to the browser or the phone's share sheet. */
export function useDownload(onSaved?: () => void): Action<[path: string, options?: DownloadOptions]> {
  const { api } = useClient();
  return useAction(async (path: string, options?: DownloadOptions) => {
    await saveFile(
      await api.request(path, { ...options, timeoutMs: DOWNLOAD_TIMEOUT_MS, parseBody: toDownloadedFile }),
    );
    onSaved?.();
  });
}
