import { diaryRecordSchema, type DiaryRecord } from '@gout/protocol';
import { z } from 'zod';
import { validateRecord } from '../diary/recordSchemas';
import type { StoredRecord } from '../diary/recordTable';

const FORMAT_NAME = 'gout-food-tracker-diary';
const FORMAT_VERSION = 1;
const FILE_PREFIX = `{"format":"${FORMAT_NAME}"`;
/** The range of `Date`. A record near the largest safe integer could never be edited again. */
const MAX_UPDATED_AT = 8.64e15;

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.unknown().optional() });

const contentSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  records: z.array(z.unknown()),
  /** Synchronized records that this app version cannot read. Their values are not validated. */
  opaqueRecords: z.array(z.unknown()).default([]),
});

export type DiaryJsonError =
  | { status: 'truncated' | 'foreign' | 'newerVersion' }
  /** `recordNumber` counts from 1. */
  | { status: 'invalidRecord'; recordNumber: number };

type ParsedDiaryJson = { status: 'parsed'; records: DiaryRecord[] } | DiaryJsonError;

/** Tombstones are included, so that importing an older file later restores no deleted record. */
export function serializeDiaryJson(storedRecords: StoredRecord[], nowMs: number): string {
  const records: DiaryRecord[] = [];
  const opaqueRecords: DiaryRecord[] = [];
  for (const { key, value, updatedAt, deleted, date } of storedRecords) {
    const isOpaque = !deleted && date === null && validateRecord({ key, value }) === 'invalid';
    const record = { key, value, updatedAt, deleted };
    if (isOpaque) opaqueRecords.push(record);
    else records.push(record);
  }
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: new Date(nowMs).toISOString(),
    records,
    opaqueRecords,
  });
}

function isImportable(record: DiaryRecord, isOpaque: boolean): boolean {
  if (record.updatedAt > MAX_UPDATED_AT) return false;
  return isOpaque || record.deleted || validateRecord(record) !== 'invalid';
}

function parseRecords(content: z.infer<typeof contentSchema>): ParsedDiaryJson {
  const records: DiaryRecord[] = [];
  for (const [index, candidate] of content.records.concat(content.opaqueRecords).entries()) {
    const record = diaryRecordSchema.safeParse(candidate).data;
    if (!record || !isImportable(record, index >= content.records.length)) {
      return { status: 'invalidRecord', recordNumber: index + 1 };
    }
    records.push(record);
  }
  return { status: 'parsed', records };
}

export function parseDiaryJson(fileText: string): ParsedDiaryJson {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const text = fileText.trim();
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const isOwnFormat = text.includes(`"${FORMAT_NAME}"`) || FILE_PREFIX.startsWith(text);
    return { status: isOwnFormat ? 'truncated' : 'foreign' };
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) return { status: 'foreign' };
  const { version } = header.data;
  if (typeof version === 'number' && version > FORMAT_VERSION) return { status: 'newerVersion' };
  const content = contentSchema.safeParse(json);
  return content.success ? parseRecords(content.data) : { status: 'truncated' };
}
