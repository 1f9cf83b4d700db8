import { MAX_SYNC_BODY_BYTES } from '@gout/protocol';
import { buildRecord, buildRecords } from '../../test/buildRecord';
import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { HOUR_MS } from '../time';

describeOnEachDatabase('POST /sync', {}, (server) => {
  let token;
  beforeEach(async () => {
    ({ token } = await server.createPremiumAccount());
  });

  async function uploadChanges(changes, lastSyncedAt = 0) {
    return (await server.postSync(token, { changes, lastSyncedAt })).body;
  }

  it('returns an empty page for a new account', async () => {
    expect(await uploadChanges([])).toEqual({
      records: [],
      syncedAt: 0,
      hasMore: false,
      rejectedKeys: [],
    });
  });

  it('delivers an edit whose updatedAt precedes lastSyncedAt', async () => {
    const { syncedAt } = await uploadChanges([buildRecord({ updatedAt: 9000 })]);
    const offlineEdit = buildRecord({ key: 'labResult/1', updatedAt: 5 });
    await uploadChanges([offlineEdit]);
    expect(await uploadChanges([], syncedAt)).toMatchObject({ records: [offlineEdit] });
  });

  it('advances the cursor when the clock moves backwards', async () => {
    const { syncedAt } = await uploadChanges([buildRecord({ updatedAt: 1 })]);
    server.nowMs -= HOUR_MS;
    const edit = buildRecord({ updatedAt: 2 });
    expect(await uploadChanges([edit], syncedAt)).toMatchObject({
      records: [edit],
      syncedAt: syncedAt + 1,
    });
  });

  it('keeps the stored record when an older change arrives', async () => {
    await uploadChanges([buildRecord({ value: 8, updatedAt: 2 })]);
    const { records } = await uploadChanges([buildRecord({ value: 3, updatedAt: 1 })]);
    expect(records).toEqual([buildRecord({ value: 8, updatedAt: 2 })]);
  });

  it('replaces a record with its tombstone', async () => {
    await uploadChanges([buildRecord()]);
    const tombstone = buildRecord({ value: null, deleted: true });
    expect(await uploadChanges([tombstone])).toMatchObject({ records: [tombstone] });
  });

  it('keeps the newest of several changes to one key in a batch', async () => {
    const { records } = await uploadChanges(
      [1, 3, 3, 2].map((updatedAt) => buildRecord({ updatedAt })),
    );
    expect(records).toEqual([buildRecord({ updatedAt: 3 })]);
  });

  it('stores nothing for a repeated request', async () => {
    const { syncedAt } = await uploadChanges([buildRecord()]);
    expect(await uploadChanges([buildRecord()], syncedAt)).toMatchObject({ records: [], syncedAt });
  });

  it('reports no further page at exactly 500 records', async () => {
    expect(await uploadChanges(buildRecords(500))).toMatchObject({ hasMore: false });
  });

  it('reports a further page at 501 records', async () => {
    await uploadChanges(buildRecords(500));
    expect(await uploadChanges([buildRecord()])).toMatchObject({ hasMore: true });
  });

  it('returns record 501 on the second page', async () => {
    await uploadChanges(buildRecords(500));
    const firstPage = await uploadChanges([buildRecord()]);
    expect(await uploadChanges([], firstPage.syncedAt)).toMatchObject({
      records: [buildRecord()],
      hasMore: false,
    });
  });

  describe('with 40 records of 45 kB', () => {
    beforeEach(async () => {
      const value = '痛'.repeat(15_000);
      await uploadChanges(buildRecords(20, 'first/', value));
      await uploadChanges(buildRecords(20, 'second/', value));
    });

    it('limits a page to 1 MB', async () => {
      const page = await uploadChanges([]);
      expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThanOrEqual(MAX_SYNC_BODY_BYTES);
    });

    it('returns every record across the pages', async () => {
      expect(await server.downloadRecords(token)).toHaveLength(40);
    });
  });

  it.each([
    ['NUL', { 'a\u0000': 'b\u0000' }],
    ['lone surrogates', ['\ud800', '\udfff🍒']],
    ['SQL text', "'); drop table records; --"],
    ['snake_case keys', { value_mg_dl: 7.06 }],
    ['a __proto__ key', JSON.parse('{"__proto__":{"a":1}}')],
  ])('returns a value with %s unchanged', async (_description, value) => {
    const { records } = await uploadChanges([buildRecord({ value })]);
    expect(JSON.stringify(records[0].value)).toBe(JSON.stringify(value));
  });

  it.each([
    ['NUL in its key', { key: 'a\u0000' }],
    ['a lone surrogate in its key', { key: '\ud800' }],
    ['an oversized value', { value: 'x'.repeat(16_000) }],
    ['no value', { value: undefined }],
    ['an updatedAt beyond 64 bits', { updatedAt: 1e30 }],
  ])('rejects only the record with %s', async (_description, fields) => {
    const invalidRecord = buildRecord({ key: 'invalid/1', ...fields });
    expect(await uploadChanges([invalidRecord, buildRecord()])).toMatchObject({
      records: [buildRecord()],
      rejectedKeys: [invalidRecord.key],
    });
  });

  it('rejects only the record that is nested 100,000 levels deep', async () => {
    const changes = [buildRecord({ key: 'deep/1', value: 'NESTED' }), buildRecord()];
    const nestedJson = '['.repeat(100_000) + ']'.repeat(100_000);
    const body = JSON.stringify({ lastSyncedAt: 0, dataDeletedAt: 0, changes }).replace(
      '"NESTED"',
      nestedJson,
    );
    const response = await server.sendRequest('POST /sync', { token, body });
    expect(response.body).toMatchObject({ records: [buildRecord()], rejectedKeys: ['deep/1'] });
  });

  it('requires a purchase', async () => {
    const freeAccount = await server.signIn();
    expect(await server.postSync(freeAccount.token)).toMatchObject({
      status: 403,
      body: { code: 'entitlementRequired' },
    });
  });

  it("does not return another user's records", async () => {
    const otherUser = await server.createPremiumAccount();
    await server.postSync(otherUser.token, { changes: [buildRecord()] });
    const { body } = await server.postSync(token, { userId: otherUser.userId });
    expect(body.records).toEqual([]);
  });

  it("does not overwrite another user's record with the same key", async () => {
    const otherUser = await server.createPremiumAccount();
    await server.postSync(otherUser.token, { changes: [buildRecord({ updatedAt: 1 })] });
    await uploadChanges([buildRecord({ updatedAt: 2, userId: otherUser.userId })]);
    expect(await server.downloadRecords(otherUser.token)).toEqual([buildRecord({ updatedAt: 1 })]);
  });
});
