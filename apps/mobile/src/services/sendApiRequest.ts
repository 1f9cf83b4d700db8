import { errorResponseSchema, type ErrorCode } from '@gout/protocol';
import type { z } from 'zod';
import type { Network } from './device';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * `offline` is any failure to reach the server. `cancelled` means that `signal` was aborted.
 * `storageFailed` means that device storage, which holds the token and the diary, threw.
 */
export type ApiError =
  'offline' | 'timeout' | 'cancelled' | 'invalidResponse' | 'storageFailed' | ErrorCode;
export type ApiResult<Value> = { isOk: true; value: Value } | { isOk: false; error: ApiError };

export interface ApiRequest<Value> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  responseSchema: z.ZodType<Value>;
  token?: string | null;
  /** Bytes are sent as a JPEG image, any other value as JSON. */
  body?: Uint8Array | object;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Never rejects. */
export async function sendApiRequest<Value>(
  network: Network,
  request: ApiRequest<Value>,
): Promise<ApiResult<Value>> {
  const { path, responseSchema, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  if (signal?.aborted) return { isOk: false, error: 'cancelled' };
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const init = { ...encodeRequest(request), signal: controller.signal };
    const response = await network.fetch(`${network.serverUrl}${path}`, init);
    const text = await response.text();
    // On Android, an abort during the download resolves `text` with the part received so far.
    if (controller.signal.aborted) throw new Error(`${path} was aborted`);
    return parseResponse(response, text, responseSchema);
  } catch {
    if (signal?.aborted) return { isOk: false, error: 'cancelled' };
    return { isOk: false, error: controller.signal.aborted ? 'timeout' : 'offline' };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

function encodeRequest({ method, token, body }: ApiRequest<unknown>): RequestInit {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  if (body === undefined) return { method, headers };
  const isJpeg = ArrayBuffer.isView(body);
  headers['Content-Type'] = isJpeg ? 'image/jpeg' : 'application/json';
  return { method, headers, body: isJpeg ? (body as BodyInit) : JSON.stringify(body) };
}

function parseResponse<Value>(
  { ok, status }: Response,
  text: string,
  responseSchema: z.ZodType<Value>,
): ApiResult<Value> {
  try {
    const body: unknown = text === '' ? undefined : JSON.parse(text);
    // The 409 of /sync carries a result, not an error.
    if (ok || status === 409) return { isOk: true, value: responseSchema.parse(body) };
    return { isOk: false, error: errorResponseSchema.parse(body).code };
  } catch {
    return { isOk: false, error: 'invalidResponse' };
  }
}
