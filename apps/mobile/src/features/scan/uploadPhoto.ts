import type { ScanQuery, ScanResponse } from '@gout/protocol';
import type { ApiResult } from '../../services/apiClient';
import type { AppStores } from '../../state/appStores';

/** If the server rejects the entitlement token, refreshes it and retries once. */
export async function uploadPhoto(
  { apiClient, entitlements }: Pick<AppStores, 'apiClient' | 'entitlements'>,
  jpegBytes: Uint8Array,
  query: ScanQuery,
  signal: AbortSignal,
): Promise<ApiResult<ScanResponse>> {
  async function sendRequest(): Promise<ApiResult<ScanResponse>> {
    const token = await entitlements.getToken();
    // A premium user has no token only while the server is unreachable.
    if (token === null) return { isOk: false, error: 'offline' };
    return apiClient.scanPhoto(jpegBytes, query, token, signal);
  }

  const result = await sendRequest();
  if (result.isOk || result.error !== 'invalidToken') return result;
  await entitlements.refreshEntitlement();
  return sendRequest();
}
