import type { Services } from '../../services/services';
import type { Diary } from '../diary/Diary';
import { selectRecords } from '../diary/recordTable';
import { getToday } from '../todayStore';
import { serializeDiaryCsv } from './diaryCsv';
import { serializeDiaryJson } from './diaryJson';
import { waitForFullLoad } from './waitForFullLoad';

export type ExportFormat = 'json' | 'csv';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' } as const;

/** Opens the share sheet with the whole diary. Rejects if loading, writing or sharing fails. */
export async function shareDiaryExport(
  diary: Diary,
  { clock, device, documents }: Pick<Services, 'clock' | 'device' | 'documents'>,
  format: ExportFormat,
): Promise<void> {
  await waitForFullLoad(diary);
  const text =
    format === 'json'
      ? serializeDiaryJson(selectRecords(diary.getDatabase(), 'ORDER BY key'), clock.getNowMs())
      : serializeDiaryCsv(diary.view, device.getLocales()[0]);
  const uri = await documents.writeTextFile(`gout-diary-${getToday(clock)}.${format}`, text);
  await documents.shareFile(uri, MIME_TYPES[format]);
}
