import type { Services } from '../../services/services';
import { createPersistedStore } from '../createPersistedStore';
import type { Diary } from './Diary';
import type { StoreApi } from 'zustand';

export const DEFAULT_DATABASE_NAME = 'diary.sqlite';

interface FileRegistry {
  activeName: string;
  names: string[];
}

const DEFAULT_REGISTRY: FileRegistry = {
  activeName: DEFAULT_DATABASE_NAME,
  names: [DEFAULT_DATABASE_NAME],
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

  /** Deletes every database, then opens an empty one. */
  deleteAllFiles(): void {
    this.diary.closeDatabase();
    try {
      for (const name of this.registry.getState().names)
        this.services.databases.deleteDatabase(name);
      this.registry.setState(DEFAULT_REGISTRY);
    } finally {
      this.openActiveFile();
    }
  }
}
