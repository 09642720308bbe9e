import { describe, expect, it } from 'vitest';
import { readResponseBytes } from './read-response-bytes';

function createResponse(chunks: number[][], error?: Error): Response {
  const remainingChunks = [...chunks];
  return new Response(
    new ReadableStream<Uint8Array>({
      pull(controller) {
        const chunk = remainingChunks.shift();
        if (chunk) controller.enqueue(Uint8Array.from(chunk));
        else if (error) controller.error(error);
        else controller.close();
      },
    }),
  );
}

describe('readResponseBytes', () => {
  it('joins the chunks in order', async () => {
    expect(await readResponseBytes(createResponse([[1, 2], [], [3]]))).toEqual(Uint8Array.from([1, 2, 3]));
  });

  it('rejects when the connection fails after the first chunk', async () => {
    const response = createResponse([[1, 2]], new Error('Connection reset'));
    await expect(readResponseBytes(response)).rejects.toThrow('Connection reset');
  });
});
