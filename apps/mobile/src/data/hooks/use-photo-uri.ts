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

async function loadPhotoUri(
  { photoStore, api }: Client,
  photoId: string,
  imageUrl?: string,
): Promise<string | null> {
  const file = await photoStore.readFile(photoId);
  if (file) return encodeDataUri(new Uint8Array(await file.arrayBuffer()));
  if (imageUrl === undefined) return null;
  return encodeDataUri(await api.request(imageUrl, { parseBody: (bytes) => bytes }));
}

/**
 * Returns a receipt photo as a data URI, from this device if it holds the photo and else from `imageUrl`. An
 * image element cannot send the JWT itself. The data is null when there is neither source.
 */
export function usePhotoUri(photoId: string, imageUrl?: string): ServerQuery<string | null> {
  const client = useClient();
  const result = useQuery({
    queryKey: ['receipt-photo', photoId],
    queryFn: () => loadPhotoUri(client, photoId, imageUrl),
    // A photo never changes, so a sync must not download it again.
    staleTime: 'static',
  });
  return toServerQuery(result);
}
