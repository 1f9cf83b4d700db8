import type { SessionResponse } from '@gout/protocol';
import type { StoreApi } from 'zustand';
import type { ApiResult } from '../../services/apiClient';
import type { Services } from '../../services/services';
import { createPersistedStore } from '../createPersistedStore';

const CREDENTIALS_KEY = 'sessionCredentials';

type Credentials = Pick<SessionResponse, 'token' | 'userId'>;

export interface SessionState {
  /** `expired` means that the token is missing or was refused, so a new sign-in is required. */
  status: 'signedOut' | 'signedIn' | 'expired';
  userId: string | null;
  /** Null after an Apple sign-in. */
  email: string | null;
  /** Device time at which the last sync of this session finished. */
  syncCompletedAt: number | null;
}

const SIGNED_OUT: SessionState = {
  status: 'signedOut',
  userId: null,
  email: null,
  syncCompletedAt: null,
};

/**
 * The token is in secure storage and `state` is in app storage. Either can outlive the other: iOS
 * keeps the keychain after a reinstall, and an Android backup omits it. A session requires both.
 */
export class Session {
  readonly state: StoreApi<SessionState>;

  constructor(private readonly services: Pick<Services, 'keyValueStorage' | 'secureStorage'>) {
    this.state = createPersistedStore(services.keyValueStorage, 'session', SIGNED_OUT);
  }

  isSignedIn(): boolean {
    return this.state.getState().status === 'signedIn';
  }

  async startSession({ token, userId }: Credentials, email: string | null): Promise<void> {
    await this.services.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify({ token, userId }));
    this.state.setState({ status: 'signedIn', userId, email, syncCompletedAt: null });
  }

  expireSession(): void {
    this.state.setState({ status: 'expired' });
  }

  /** Returns the discarded token, if one was stored. */
  async endSession(): Promise<string | undefined> {
    this.state.setState(SIGNED_OUT);
    const credentials = await this.readCredentials().catch(() => null);
    await this.removeCredentials();
    return credentials?.token;
  }

  /** Removes a token without state, and expires state without a token. */
  async reconcileStorage(): Promise<void> {
    await (this.isSignedIn() ? this.readToken().catch(() => null) : this.removeCredentials());
  }

  /** Calls `sendRequest` with the token, and expires the session if the server refuses it. */
  async authorizeRequest<Value>(
    sendRequest: (token: string) => Promise<ApiResult<Value>>,
  ): Promise<ApiResult<Value>> {
    try {
      const token = await this.readToken();
      if (token === null) return { isOk: false, error: 'invalidToken' };
      const result = await sendRequest(token);
      const isRefused = !result.isOk && result.error === 'invalidToken';
      // A late refusal of an earlier token must not end the session that replaced it.
      if (isRefused && token === (await this.readToken())) this.expireSession();
      return result;
    } catch {
      // The iOS keychain is unreadable while the phone is locked, so the session must not expire.
      return { isOk: false, error: 'storageFailed' };
    }
  }

  private async readToken(): Promise<string | null> {
    if (!this.isSignedIn()) return null;
    const credentials = await this.readCredentials();
    if (!this.isSignedIn()) return null;
    if (credentials?.userId === this.state.getState().userId) return credentials.token;
    this.expireSession();
    return null;
  }

  private async readCredentials(): Promise<Credentials | null> {
    const text = await this.services.secureStorage.getItem(CREDENTIALS_KEY);
    return text === null ? null : JSON.parse(text);
  }

  private async removeCredentials(): Promise<void> {
    // A token that remains is never used, and reconcileStorage retries at the next launch.
    await this.services.secureStorage.removeItem(CREDENTIALS_KEY).catch(() => undefined);
  }
}
