import type { SessionResponse } from '@gout/protocol';
import type { StoreApi } from 'zustand';
import type { ApiClient, ApiResult } from '../../services/apiClient';
import type { Documents } from '../../services/documents';
import type { Diary } from '../diary/Diary';
import type { DiaryFiles } from '../diary/DiaryFiles';
import type { Settings } from '../settingsStore';
import type { SyncClient } from '../sync/SyncClient';
import { bindDiary, readSyncState, unbindDiary } from '../sync/syncState';
import type { Session } from './Session';

interface AccountDependencies {
  apiClient: ApiClient;
  diary: Diary;
  diaryFiles: DiaryFiles;
  documents: Documents;
  session: Session;
  settings: StoreApi<Settings>;
  syncClient: SyncClient;
}

/** Operations that change both the session and the diary. They reject if device storage fails. */
export class Account {
  constructor(private readonly dependencies: AccountDependencies) {}

  /** Returns whether a sign-in of `userId` replaces the open diary with another one. */
  requiresSeparateDiary(userId: string, email: string | null): boolean {
    if (this.isRecreatedAccount(userId, email)) return false;
    const ownerId = this.getDiaryOwnerId();
    if (ownerId === null) return this.dependencies.diaryFiles.hasInactiveFile(userId);
    return ownerId !== userId;
  }

  async signIn(response: SessionResponse, email: string | null): Promise<void> {
    const { diary, diaryFiles, session, syncClient } = this.dependencies;
    const { userId, dataDeletedAt } = response;
    syncClient.cancelRequest();
    if (this.isRecreatedAccount(userId, email)) unbindDiary(diary);
    if (this.requiresSeparateDiary(userId, email)) {
      diaryFiles.switchAccount(this.getDiaryOwnerId(), userId);
      await this.deleteDerivedData();
    }
    bindDiary(diary, userId, dataDeletedAt);
    await session.startSession(response, email);
  }

  /** Works offline: it does not wait for the server to revoke the token. */
  async signOut(): Promise<void> {
    const { apiClient, session, syncClient } = this.dependencies;
    syncClient.cancelRequest();
    const token = await session.endSession();
    if (token !== undefined) void apiClient.deleteSession(token);
  }

  /** Keeps the local diary, which any account can then adopt. */
  async deleteAccount(): Promise<ApiResult<unknown>> {
    const { apiClient, diary, session, syncClient } = this.dependencies;
    const result = await session.authorizeRequest((token) => apiClient.deleteAccount(token));
    if (!result.isOk) return result;
    syncClient.cancelRequest();
    await session.endSession();
    if (diary.status.getState().loadState !== 'failed') unbindDiary(diary);
    return result;
  }

  /** Deletes the server's copy first. If that fails, the device is unchanged. */
  async deleteAllData(): Promise<ApiResult<unknown>> {
    const { apiClient, diary, diaryFiles, session, syncClient } = this.dependencies;
    const result = await session.authorizeRequest((token) => apiClient.deleteAccountData(token));
    if (!result.isOk) return result;
    syncClient.cancelRequest();
    diaryFiles.deleteAllFiles();
    const { userId } = session.state.getState();
    if (userId !== null) bindDiary(diary, userId, result.value.dataDeletedAt);
    await this.deleteDerivedData();
    return result;
  }

  /** Also signs out, because the next sync would download the server's copy again. */
  async deleteDeviceData(): Promise<void> {
    await this.signOut();
    this.dependencies.diaryFiles.deleteAllFiles();
    await this.deleteDerivedData();
  }

  /** An address gets a new `userId` only after its account was deleted, perhaps on another device. */
  private isRecreatedAccount(userId: string, email: string | null): boolean {
    const previousSession = this.dependencies.session.state.getState();
    return (
      email !== null &&
      email === previousSession.email &&
      userId !== previousSession.userId &&
      previousSession.userId === this.getDiaryOwnerId()
    );
  }

  private getDiaryOwnerId(): string | null {
    return readSyncState(this.dependencies.diary.getDatabase()).userId;
  }

  private async deleteDerivedData(): Promise<void> {
    this.dependencies.settings.setState({ recentFoodIds: [] });
    await this.dependencies.documents.deleteGeneratedFiles();
  }
}
