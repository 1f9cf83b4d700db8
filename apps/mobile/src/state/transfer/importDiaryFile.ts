import type { DiaryRecord } from '@gout/protocol';
import type { PickedFile } from '../../services/documents';
import type { Diary } from '../diary/Diary';
import { isDiaryCsv } from './diaryCsv';
import { parseDiaryJson, type DiaryJsonError } from './diaryJson';
import { waitForFullLoad } from './waitForFullLoad';

export const MAX_IMPORT_MEGABYTES = 60;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Every status other than `imported` leaves the diary unchanged. */
export type ImportOutcome =
  | { status: 'imported'; changedRecordCount: number }
  | { status: 'oversized' | 'csvExport' | 'readFailed' | 'writeFailed' }
  | DiaryJsonError;

function mergeRecords(diary: Diary, records: DiaryRecord[]): ImportOutcome {
  let changedRecordCount = 0;
  try {
    diary.runTransaction((transaction) => {
      for (const record of records) transaction.mergeRecord(record, 'import');
      changedRecordCount = transaction.changes.length;
    });
  } catch {
    return { status: 'writeFailed' };
  }
  return { status: 'imported', changedRecordCount };
}

/** Merges a JSON export into `diary` in one transaction. Rejects if the diary did not load. */
export async function importDiaryFile(diary: Diary, file: PickedFile): Promise<ImportOutcome> {
  if (file.sizeBytes > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) return { status: 'oversized' };
  const text = await file.readText().catch(() => null);
  if (text === null) return { status: 'readFailed' };

  const parsed = parseDiaryJson(text);
  if (parsed.status === 'foreign' && isDiaryCsv(text)) return { status: 'csvExport' };
  if (parsed.status !== 'parsed') return parsed;
  await waitForFullLoad(diary);
  return mergeRecords(diary, parsed.records);
}
