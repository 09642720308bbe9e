/** Sends a real HTTP request, with the parameters and the result of fastify's `inject`. */
export async function sendRequest(serverUrl, { method, url, body, headers }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(serverUrl + url, {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
  });
  const text = await response.text();
  return { statusCode: response.status, body: text, json: () => JSON.parse(text) };
}
