import { isPdfFile, unbundlePhotos } from '@fti/domain/receipts/document-file';
import { useQuery } from '@tanstack/react-query';
import type { Client } from '../client';
import { useClient } from './use-client';
import { toServerQuery, type ServerQuery } from './use-server-query';

/** Keeps `String.fromCharCode` under the engine's limit on arguments. */
const ENCODING_CHUNK_BYTES = 8192;

function encodeDataUri(bytes: Uint8Array): string {
  let binaryText = '';
  for (let start = 0; start < bytes.length; start += ENCODING_CHUNK_BYTES) {
    binaryText += String.fromCharCode(...bytes.subarray(start, start + ENCODING_CHUNK_BYTES));
  }
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}

/** Only the server draws the pages of a PDF. */
async function readStoredPage(
  { photoStore }: Client,
  photoId: string,
  pageNumber: number,
): Promise<Uint8Array | undefined> {
  const file = await photoStore.readFile(photoId);
  const bytes = file && new Uint8Array(await file.arrayBuffer());
  return bytes && !isPdfFile(bytes) ? unbundlePhotos(bytes)[pageNumber - 1] : undefined;
}

export async function loadPhotoUri(
  client: Client,
  photoId: string,
  imageUrl?: string,
  pageNumber = 1,
): Promise<string | null> {
  const storedPage = await readStoredPage(client, photoId, pageNumber);
  if (storedPage) return encodeDataUri(storedPage);
  if (imageUrl === undefined) return null;
  const query = { page: pageNumber === 1 ? undefined : String(pageNumber) };
  return encodeDataUri(await client.api.request(imageUrl, { query, parseBody: (bytes) => bytes }));
}

/**
 * Returns a page of a receipt as a data URI, from this device if it holds the photo and else from `imageUrl`. An
 * image element cannot send the JWT itself. The data is null when there is neither source.
 */
export function usePhotoUri(photoId: string, imageUrl?: string, pageNumber = 1): ServerQuery<string | null> {
  const client = useClient();
  const result = useQuery({
    queryKey: ['receipt-photo', photoId, pageNumber],
    queryFn: () => loadPhotoUri(client, photoId, imageUrl, pageNumber),
    // A photo never changes, so a sync must not download it again.
    staleTime: 'static',
  });
  return toServerQuery(result);
}
