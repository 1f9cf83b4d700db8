import { createAppStores } from '../src/state/appStores';
import { shareDiaryExport } from '../src/state/transfer/shareDiaryExport';
import { createTestServices } from './createTestServices';

const openDiaries = [];
afterEach(() => openDiaries.splice(0).forEach((diary) => diary.closeDatabase()));

/** Opens the diary of a new phone without rendering the App. */
export function openTestDiary(options = {}) {
  const services = createTestServices(options);
  const { diary, diaryFiles } = createAppStores(services);
  diaryFiles.openActiveFile();
  openDiaries.push(diary);
  return { services, diary, diaryFiles };
}

export async function exportText({ diary, services }, format) {
  await shareDiaryExport(diary, services, format);
  return services.documents.sharedFiles.at(-1).text;
}

export function buildPickedFile(text) {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}
