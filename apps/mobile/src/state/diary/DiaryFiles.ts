import type { StoreApi } from 'zustand';
import type { Services } from '../../services/services';
import { createPersistedStore } from '../createPersistedStore';
import type { Diary } from './Diary';

export const DEFAULT_DATABASE_NAME = 'diary.sqlite';

interface FileRegistry {
  activeName: string;
  names: string[];
  /** The databases of accounts that used this device before the current one. */
  inactiveNameByUserId: Partial<Record<string, string>>;
}

const DEFAULT_REGISTRY: FileRegistry = {
  activeName: DEFAULT_DATABASE_NAME,
  names: [DEFAULT_DATABASE_NAME],
  inactiveNameByUserId: {},
};

/** Tracks every diary database on the device, and which of them `diary` has open. */
export class DiaryFiles {
  private readonly registry: StoreApi<FileRegistry>;

  constructor(
    private readonly diary: Diary,
    private readonly services: Pick<Services, 'databases' | 'keyValueStorage'>,
  ) {
    this.registry = createPersistedStore(services.keyValueStorage, 'diaryFiles', DEFAULT_REGISTRY);
  }

  openActiveFile(): void {
    this.diary.openDatabase(this.registry.getState().activeName);
  }

  /** Opens or creates the database `name`. The previous file is kept. */
  switchFile(name: string): void {
    this.registry.setState(({ names }) => ({
      activeName: name,
      names: [...new Set([...names, name])],
    }));
    this.openActiveFile();
  }

  hasInactiveFile(userId: string): boolean {
    return this.registry.getState().inactiveNameByUserId[userId] !== undefined;
  }

  /** Opens or creates the database of `userId`, and keeps the active one for `previousUserId`. */
  switchAccount(previousUserId: string | null, userId: string): void {
    const { activeName, inactiveNameByUserId } = this.registry.getState();
    const name = inactiveNameByUserId[userId] ?? `diary-${userId}.sqlite`;
    const otherNames = { ...inactiveNameByUserId };
    delete otherNames[userId];
    if (previousUserId !== null) otherNames[previousUserId] = activeName;
    this.registry.setState({ inactiveNameByUserId: otherNames });
    this.switchFile(name);
  }

  /** Deletes every database, then opens an empty one. */
  deleteAllFiles(): void {
    this.diary.closeDatabase();
    try {
      for (const name of this.registry.getState().names) {
        this.services.databases.deleteDatabase(name);
      }
      this.registry.setState(DEFAULT_REGISTRY);
    } finally {
      this.openActiveFile();
    }
  }
}
