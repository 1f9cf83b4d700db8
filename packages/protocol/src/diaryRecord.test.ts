import fc from 'fast-check';
import { diaryRecordSchema, isNewerRecord } from './diaryRecord';

const RECORD = { key: 'labResult/1', value: 1, updatedAt: 10, deleted: false };

function mergeRecords(records) {
  return records.reduce((current, record) => (isNewerRecord(record, current) ? record : current));
}

function buildNestedValue(depth) {
  return JSON.parse('['.repeat(depth) + ']'.repeat(depth));
}

describe('isNewerRecord', () => {
  it('accepts a record for an unknown key', () => {
    expect(isNewerRecord(RECORD, undefined)).toBe(true);
  });

  it('prefers the greater updatedAt to a tombstone', () => {
    expect(isNewerRecord({ ...RECORD, updatedAt: 11 }, { ...RECORD, deleted: true })).toBe(true);
  });

  it('prefers the tombstone at equal updatedAt', () => {
    expect(isNewerRecord({ ...RECORD, value: 0, deleted: true }, RECORD)).toBe(true);
  });

  it('prefers the greater serialized value otherwise', () => {
    expect(isNewerRecord({ ...RECORD, value: 9 }, { ...RECORD, value: 10 })).toBe(true);
  });

  it('does not replace an equal record', () => {
    expect(isNewerRecord({ ...RECORD }, RECORD)).toBe(false);
  });

  it('selects the same record in either delivery order', () => {
    const record = fc.record({
      value: fc.jsonValue({ maxDepth: 1 }),
      updatedAt: fc.nat(2),
      deleted: fc.boolean(),
    });
    const property = fc.property(fc.array(record, { minLength: 2 }), (records) => {
      const expectedJson = JSON.stringify(mergeRecords(records));
      expect(JSON.stringify(mergeRecords([...records].reverse()))).toBe(expectedJson);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('diaryRecordSchema', () => {
  it.each([
    ['an unknown record type', { key: 'futureType/1' }],
    ['a null value', { value: null }],
    ['a key of 200 characters', { key: 'k'.repeat(200) }],
    ['a serialized value of 16,000 characters', { value: 'x'.repeat(15_998) }],
    ['32 nesting levels', { value: buildNestedValue(32) }],
  ])('accepts %s', (_description, fields) => {
    expect(diaryRecordSchema.safeParse({ ...RECORD, ...fields }).success).toBe(true);
  });

  it.each([
    ['an empty key', { key: '' }],
    ['a key of 201 characters', { key: 'k'.repeat(201) }],
    ['a missing value', { value: undefined }],
    ['a serialized value of 16,001 characters', { value: 'x'.repeat(15_999) }],
    ['33 nesting levels', { value: buildNestedValue(33) }],
    ['a fractional updatedAt', { updatedAt: 1.5 }],
    ['a negative updatedAt', { updatedAt: -1 }],
  ])('rejects %s', (_description, fields) => {
    expect(diaryRecordSchema.safeParse({ ...RECORD, ...fields }).success).toBe(false);
  });

  it('rejects 100,000 nesting levels without a stack overflow', () => {
    const record = { ...RECORD, value: buildNestedValue(100_000) };
    expect(diaryRecordSchema.safeParse(record).success).toBe(false);
  });
});
