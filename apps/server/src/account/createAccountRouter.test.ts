import { buildRecord } from '../../test/buildRecord';
import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';

describeOnEachDatabase('deletion', {}, (server) => {
  let account;
  beforeEach(async () => {
    account = await server.createPremiumAccount();
    await server.postSync(account.token, { changes: [buildRecord()] });
  });

  it.each(['DELETE /account/data', 'DELETE /account'])(
    "keeps another user's records on %s",
    async (route) => {
      const { token } = await server.signIn();
      await server.sendRequest(`${route}?userId=${account.userId}`, { token });
      expect(await server.downloadRecords(account.token)).toEqual([buildRecord()]);
    },
  );

  it('deletes data without a purchase', async () => {
    const { token } = await server.signIn();
    const { body } = await server.sendRequest('DELETE /account/data', { token });
    expect(body).toEqual({ dataDeletedAt: server.nowMs, serverTime: server.nowMs });
  });

  describe('after DELETE /account/data', () => {
    let dataDeletedAt;
    beforeEach(async () => {
      const response = await server.sendRequest('DELETE /account/data', { token: account.token });
      ({ dataDeletedAt } = response.body);
    });

    it('has no records', async () => {
      expect(await server.downloadRecords(account.token, dataDeletedAt)).toEqual([]);
    });

    it('answers 409 to a device with an earlier dataDeletedAt', async () => {
      expect(await server.postSync(account.token)).toMatchObject({
        status: 409,
        body: { dataDeletedAt, serverTime: server.nowMs },
      });
    });

    it('stores no change from a device with an earlier dataDeletedAt', async () => {
      await server.postSync(account.token, { changes: [buildRecord()] });
      expect(await server.downloadRecords(account.token, dataDeletedAt)).toEqual([]);
    });

    it('stores a change from a device with the current dataDeletedAt', async () => {
      await server.postSync(account.token, { dataDeletedAt, changes: [buildRecord()] });
      expect(await server.downloadRecords(account.token, dataDeletedAt)).toHaveLength(1);
    });

    it('returns dataDeletedAt at sign-in', async () => {
      expect(await server.signIn(account.email)).toMatchObject({ dataDeletedAt });
    });
  });

  describe('after DELETE /account', () => {
    beforeEach(() => server.sendRequest('DELETE /account', { token: account.token }));

    it.each([
      ['users', 'id'],
      ['records', 'userId'],
      ['sessions', 'userId'],
      ['purchases', 'userId'],
    ])('has no row of the user in %s', async (table, column) => {
      const query = server.context.database.selectFrom(table).where(column, '=', account.userId);
      expect(await query.selectAll().execute()).toEqual([]);
    });

    it('creates a new account for the same address', async () => {
      expect((await server.signIn(account.email)).userId).not.toBe(account.userId);
    });
  });
});
