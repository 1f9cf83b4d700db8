import type { DiaryRecord } from '@gout/protocol';

export function buildRecord(overrides: Partial<DiaryRecord> = {}): DiaryRecord {
  return {
    key: 'dayLog/2027-01-08/waterGlasses',
    value: 4,
    updatedAt: 1000,
    deleted: false,
    ...overrides,
  };
}

export function buildRecords(
  count: number,
  keyPrefix = 'foodEntry/',
  value: unknown = 1,
): DiaryRecord[] {
  return Array.from({ length: count }, (_, index) =>
    buildRecord({ key: `${keyPrefix}${index}`, value }),
  );
}
