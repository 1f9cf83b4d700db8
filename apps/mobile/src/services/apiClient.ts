import type { Language } from '@gout/domain';
import {
  dataDeletionSchema,
  entitlementResponseSchema,
  SCAN_TIMEOUT_MS,
  scanResponseSchema,
  sessionResponseSchema,
  syncResponseSchema,
  type AppleRequest,
  type DataDeletion,
  type DiaryRecord,
  type EntitlementRequest,
  type EntitlementResponse,
  type ScanQuery,
  type ScanResponse,
  type SessionResponse,
  type SyncResponse,
} from '@gout/protocol';
import { z } from 'zod';
import type { Network } from './device';
import { sendApiRequest, type ApiRequest, type ApiResult } from './sendApiRequest';

export type { ApiError, ApiResult } from './sendApiRequest';

export interface SyncRequest {
  lastSyncedAt: number;
  dataDeletedAt: number;
  changes: DiaryRecord[];
}

type RequestOptions = Pick<ApiRequest<unknown>, 'token' | 'body' | 'timeoutMs' | 'signal'>;

/** Allows for a full batch in each direction on a slow mobile connection. */
const SYNC_TIMEOUT_MS = 90_000;

const syncResultSchema = z.union([syncResponseSchema, dataDeletionSchema]);

/** One method per server route. Failures are returned as values. */
export class ApiClient {
  constructor(private readonly network: Network) {}

  scanPhoto(
    jpegBytes: Uint8Array,
    { mode, language }: ScanQuery,
    entitlementToken: string,
    signal?: AbortSignal,
  ): Promise<ApiResult<ScanResponse>> {
    return this.sendRequest('POST', `/scan?mode=${mode}&language=${language}`, scanResponseSchema, {
      token: entitlementToken,
      body: jpegBytes,
      timeoutMs: SCAN_TIMEOUT_MS,
      signal,
    });
  }

  requestCode(email: string, language: Language): Promise<ApiResult<void>> {
    return this.sendRequest('POST', '/auth/code', z.void(), { body: { email, language } });
  }

  verifyCode(email: string, code: string): Promise<ApiResult<SessionResponse>> {
    return this.sendRequest('POST', '/auth/verify', sessionResponseSchema, {
      body: { email, code },
    });
  }

  verifyAppleCredential(body: AppleRequest): Promise<ApiResult<SessionResponse>> {
    return this.sendRequest('POST', '/auth/apple', sessionResponseSchema, { body });
  }

  deleteSession(token: string): Promise<ApiResult<void>> {
    return this.sendRequest('DELETE', '/auth/session', z.void(), { token });
  }

  /** Links the purchase to the account of the session `token`, if there is one. */
  registerPurchase(
    body: EntitlementRequest,
    token: string | null,
  ): Promise<ApiResult<EntitlementResponse>> {
    return this.sendRequest('POST', '/entitlements', entitlementResponseSchema, { body, token });
  }

  getAccountEntitlement(token: string): Promise<ApiResult<EntitlementResponse>> {
    return this.sendRequest('GET', '/entitlements', entitlementResponseSchema, { token });
  }

  /** Resolves with a `DataDeletion` if the account's data was deleted after `body.dataDeletedAt`. */
  syncRecords(
    body: SyncRequest,
    token: string,
    signal: AbortSignal,
  ): Promise<ApiResult<SyncResponse | DataDeletion>> {
    return this.sendRequest('POST', '/sync', syncResultSchema, {
      body,
      token,
      signal,
      timeoutMs: SYNC_TIMEOUT_MS,
    });
  }

  deleteAccountData(token: string): Promise<ApiResult<DataDeletion>> {
    return this.sendRequest('DELETE', '/account/data', dataDeletionSchema, { token });
  }

  deleteAccount(token: string): Promise<ApiResult<void>> {
    return this.sendRequest('DELETE', '/account', z.void(), { token });
  }

  private sendRequest<Value>(
    method: ApiRequest<Value>['method'],
    path: string,
    responseSchema: z.ZodType<Value>,
    options: RequestOptions,
  ): Promise<ApiResult<Value>> {
    return sendApiRequest(this.network, { method, path, responseSchema, ...options });
  }
}
