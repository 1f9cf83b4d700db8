import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** The part of `Response` that the API client reads. */
export function buildResponse(status, text) {
  return { status, ok: status < 300, text: async () => text };
}

/** The React Native preset replaces the global fetch with one that cannot open a socket. */
export async function fetchOverHttp(url, { body, ...options }) {
  const [response] = await once(sendHttpRequest(url, options).end(body), 'response');
  return buildResponse(response.statusCode, await readText(response));
}
