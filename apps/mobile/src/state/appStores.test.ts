import { buildDayLog, buildMedication } from '@gout/domain/test/builders';
import { createFakeSecureStorage } from '../../dev/fakeStorage';
import { seedSession } from '../../dev/seedDevice';
import { createTestServices, TODAY } from '../../test/createTestServices';
import { createAppStores, startAppStores } from './appStores';
import { countQueuedRecords } from './sync/syncQueue';
import { readSyncState, updateSyncState } from './sync/syncState';

const EMPTY_PAGE = { records: [], syncedAt: 1, hasMore: false, rejectedKeys: [] };

let stopStores;
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopStores();
  jest.useRealTimers();
});

async function startStores(services) {
  const stores = createAppStores(services);
  stopStores = startAppStores(stores, services);
  await jest.advanceTimersByTimeAsync(100);
  return stores;
}

/** Starts a premium session whose server answers every request with `responseBody`. */
async function startSignedInStores({ diary, responseBody = EMPTY_PAGE } = {}) {
  const services = createTestServices({ isPremium: true, diary });
  const batches = [];
  services.network.connectToServer('', async (path, { body }) => {
    if (path === '/sync') batches.push(JSON.parse(body).changes);
    return buildResponse(responseBody);
  });
  await seedSession(services);
  return { ...(await startStores(services)), services, batches };
}

function buildResponse(body, status = 200) {
  return { status, ok: status === 200, text: async () => JSON.stringify(body) };
}

function buildSession(userId, dataDeletedAt = 0) {
  return { token: 'token', userId, dataDeletedAt };
}

function buildMedications(count, customName = 'name') {
  return Array.from({ length: count }, (_, index) =>
    buildMedication(`id-${index}`, { customName }),
  );
}

describe('sync', () => {
  it('sends a series of edits in one request', async () => {
    const { diary, batches } = await startSignedInStores();
    for (const waterGlasses of [1, 2, 3]) {
      diary.setDayLogFields(TODAY, { waterGlasses });
      await jest.advanceTimersByTimeAsync(1_000);
    }
    await jest.advanceTimersByTimeAsync(60_000);
    expect(batches).toMatchObject([[], [{ value: 3 }]]);
  });

  it('starts by itself once older history has loaded', async () => {
    const { batches } = await startSignedInStores({
      diary: { dayLogs: [buildDayLog('2020-01-01')] },
    });
    expect(batches.flat()).toHaveLength(1);
  });

  it('sends at most 500 records per request', async () => {
    const { batches } = await startSignedInStores({
      diary: { medications: buildMedications(501) },
    });
    expect(batches.map((batch) => batch.length)).toEqual([500, 1]);
  });

  it('sends at most 1 MB of UTF-8 per request', async () => {
    const medications = buildMedications(30, '藥'.repeat(15_000));
    const { batches } = await startSignedInStores({ diary: { medications } });
    expect(batches.map((batch) => batch.length)).toEqual([22, 8]);
  });

  describe('when the server rejects the first 501 of 502 records', () => {
    const medications = buildMedications(502);
    const rejectedKeys = medications
      .map(({ id }) => `medication/${id}`)
      .sort()
      .slice(0, 501);
    const responseBody = { ...EMPTY_PAGE, rejectedKeys };

    it('sends every record exactly once', async () => {
      const { batches } = await startSignedInStores({ diary: { medications }, responseBody });
      await jest.advanceTimersByTimeAsync(600_000);
      expect(batches.flat()).toHaveLength(502);
    });

    it('keeps the rejected records queued', async () => {
      const { diary } = await startSignedInStores({ diary: { medications }, responseBody });
      expect(countQueuedRecords(diary.getDatabase())).toBe(501);
    });
  });

  it('retries an invalid response after 5, 10 and 20 seconds', async () => {
    const { batches } = await startSignedInStores({ responseBody: 'captive portal' });
    await jest.advanceTimersByTimeAsync(34_000);
    expect(batches).toHaveLength(3);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(batches).toHaveLength(4);
  });

  it.each([
    ['the app enters the foreground', ({ device }) => device.foreground.emitEvent(true)],
    ['the app leaves the foreground', ({ device }) => device.foreground.emitEvent(false)],
    ['the connection returns', ({ network }) => network.setOnline(true)],
  ])('starts at once when %s', async (_description, emitEvent) => {
    const { services, batches } = await startSignedInStores();
    emitEvent(services);
    await jest.advanceTimersByTimeAsync(0);
    expect(batches).toHaveLength(2);
  });

  it('ignores a response that arrives after a sign-out', async () => {
    const { account, diary, services, syncScheduler } = await startSignedInStores();
    const [value] = buildMedications(1);
    const records = [{ key: `medication/${value.id}`, value, updatedAt: 1, deleted: false }];
    jest.spyOn(services.network, 'fetch').mockImplementationOnce(async () => {
      await account.signOut();
      return buildResponse({ ...EMPTY_PAGE, records });
    });
    await syncScheduler.syncDiary();
    expect(diary.view.listMedications()).toEqual([]);
  });

  it('clears the error of an expired session at the next sign-in', async () => {
    const { account, services, session, syncScheduler } = await startSignedInStores();
    jest
      .spyOn(services.network, 'fetch')
      .mockResolvedValueOnce(buildResponse({ code: 'invalidToken', message: '' }, 401))
      .mockReturnValue(new Promise(() => {}));
    await syncScheduler.syncDiary();
    await account.signIn(buildSession(session.state.getState().userId), null);
    expect(syncScheduler.status.getState().error).toBeNull();
  });

  it('does not upload a diary that is bound to another account', async () => {
    const { diary, syncScheduler, batches } = await startSignedInStores();
    updateSyncState(diary.getDatabase(), { userId: 'other-user' });
    diary.setDayLogFields(TODAY, { waterGlasses: 1 });
    await syncScheduler.syncDiary();
    expect(batches.flat()).toEqual([]);
  });

  it('uploads a record again if it was edited after a data deletion', async () => {
    const { services, syncScheduler, batches } = await startSignedInStores({
      diary: { medications: buildMedications(1) },
    });
    const serverTime = services.clock.getNowMs();
    const response = buildResponse({ dataDeletedAt: serverTime - 60_000, serverTime }, 409);
    jest.spyOn(services.network, 'fetch').mockResolvedValueOnce(response);
    await syncScheduler.syncDiary();
    expect(batches.flat().map(({ key }) => key)).toEqual(['medication/id-0', 'medication/id-0']);
  });

  it('uploads everything again after a sign-in', async () => {
    const { account, session, batches } = await startSignedInStores({
      diary: { medications: buildMedications(1) },
    });
    const { userId } = session.state.getState();
    await account.signOut();
    await account.signIn(buildSession(userId), null);
    await jest.advanceTimersByTimeAsync(100);
    expect(batches.flat().map(({ key }) => key)).toEqual(['medication/id-0', 'medication/id-0']);
  });
});

describe('session', () => {
  it('removes a token that the keychain kept after a reinstall', async () => {
    const previousServices = createTestServices();
    await seedSession(previousServices);
    const { secureStorage } = previousServices;
    expect(await secureStorage.getItem('sessionCredentials')).not.toBeNull();
    await startStores({ ...createTestServices(), secureStorage });
    expect(await secureStorage.getItem('sessionCredentials')).toBeNull();
  });

  it('expires after a restore from a backup without the token', async () => {
    const services = createTestServices();
    await seedSession(services);
    const { session } = await startStores({
      ...services,
      secureStorage: createFakeSecureStorage(),
    });
    expect(session.state.getState().status).toBe('expired');
  });

  it('resumes sync after the keychain was unreadable once', async () => {
    const { services, syncScheduler, batches } = await startSignedInStores();
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));
    await syncScheduler.syncDiary();
    await jest.advanceTimersByTimeAsync(5_000);
    expect(batches).toHaveLength(2);
  });
});

describe('account', () => {
  async function signIn({ account }, userId) {
    await account.signOut();
    await account.signIn(buildSession(userId), null);
  }

  async function switchToSecondAccount() {
    const stores = await startStores(
      createTestServices({ diary: { medications: buildMedications(1) } }),
    );
    await signIn(stores, 'first');
    await signIn(stores, 'second');
    return stores;
  }

  it("adopts the account's dataDeletedAt at the first sign-in", async () => {
    const { account, diary } = await startStores(createTestServices());
    await account.signIn(buildSession('first', 7), null);
    expect(readSyncState(diary.getDatabase()).dataDeletedAt).toBe(7);
  });

  it.each([
    ['first@example.com', 'second@example.com'],
    [null, null],
  ])(
    'keeps the diary of an expired session with email %s from an account with email %s',
    async (previousEmail, email) => {
      const { account, diary, session } = await startSignedInStores({
        diary: { medications: buildMedications(1) },
      });
      session.state.setState({ status: 'expired', email: previousEmail });
      await account.signIn(buildSession('other-user'), email);
      expect(diary.view.listMedications()).toEqual([]);
    },
  );

  it('reopens the unsynced diary of a returning account', async () => {
    const stores = await switchToSecondAccount();
    await signIn(stores, 'first');
    expect(stores.diary.view.listMedications()).toHaveLength(1);
  });

  it('deletes the diaries of other accounts with the device data', async () => {
    const stores = await switchToSecondAccount();
    await stores.account.deleteDeviceData();
    await signIn(stores, 'first');
    expect(stores.diary.view.listMedications()).toEqual([]);
  });

  it('deletes recent foods with the device data', async () => {
    const services = createTestServices({ settings: { recentFoodIds: ['tomato'] } });
    const { account, settings } = await startStores(services);
    await account.deleteDeviceData();
    expect(settings.getState().recentFoodIds).toEqual([]);
  });

  it('deletes generated files with the device data', async () => {
    const services = createTestServices();
    await services.documents.writeTextFile('export.json', '{}');
    const { account } = await startStores(services);
    await account.deleteDeviceData();
    expect(services.documents.filesByUri.size).toBe(0);
  });
});
