/**
 * Returns the body of `response`, and rejects when the connection fails before its end. On Android, Expo's
 * `arrayBuffer()` resolves with the truncated body instead; only the stream reports the failure.
 */
export async function readResponseBytes(
  response: Response,
  onProgress?: () => void,
): Promise<Uint8Array<ArrayBuffer>> {
  if (!response.body) return new Uint8Array();
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    onProgress?.();
  }

  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
