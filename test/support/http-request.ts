/** Sends a real HTTP request, with the parameters and the result of fastify's `inject`. */
export async function sendRequest(serverUrl, { method, url, body, headers }) {
  const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
  const response = await fetch(serverUrl + url, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
  });
  const rawPayload = Buffer.from(await response.arrayBuffer());
  const text = rawPayload.toString();
  return { statusCode: response.status, rawPayload, body: text, json: () => JSON.parse(text) };
}
