import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { buildRecord } from '../../test/buildRecord';
import { describeOnEachDatabase } from '../../test/describeOnEachDatabase';
import { spawnEntry } from '../../test/ServerProcess';
import { readAccountEvents } from './accountEvents';
import { finishRestore } from './finishRestore';

const BACKUP_TABLES = ['users', 'sessions', 'purchases', 'records'];
const logDirectory = mkdtempSync(path.join(tmpdir(), 'gout-log-'));
const logPath = path.join(logDirectory, 'server.log');
afterAll(() => rmSync(logDirectory, { recursive: true }));

describeOnEachDatabase('restore from backup', {}, (server) => {
  const backup = new Map();
  let account;

  beforeEach(async () => {
    account = await server.createPremiumAccount();
    await server.postSync(account.token, { changes: [buildRecord()] });
    for (const table of BACKUP_TABLES) {
      backup.set(table, await server.context.database.selectFrom(table).selectAll().execute());
    }
  });

  async function loadBackup() {
    const { database } = server.context;
    for (const [table, rows] of backup) {
      await database.deleteFrom(table).execute();
      await database.insertInto(table).values(rows).execute();
    }
    writeFileSync(logPath, `> npm start\n${server.log}`);
  }

  async function replayLog() {
    await finishRestore(server.context.database, await readAccountEvents(logPath));
  }

  async function restoreBackup() {
    await loadBackup();
    await replayLog();
  }

  it('replays a data deletion through the restore command', async () => {
    await server.sendRequest('DELETE /account/data', { token: account.token });
    await loadBackup();
    const restoreProcess = spawnEntry(['src/restoreMain.ts', logPath], server.variables);
    expect(await restoreProcess.exitCodePromise).toBe(0);
    const { token, dataDeletedAt } = await server.signIn(account.email);
    expect(await server.downloadRecords(token, dataDeletedAt)).toEqual([]);
  });

  it('keeps the dataDeletedAt of a deletion made after the backup', async () => {
    const { body } = await server.sendRequest('DELETE /account/data', { token: account.token });
    await restoreBackup();
    expect((await server.signIn(account.email)).dataDeletedAt).toBe(body.dataDeletedAt);
  });

  it('replays an account deletion', async () => {
    await server.sendRequest('DELETE /account', { token: account.token });
    await restoreBackup();
    expect((await server.signIn(account.email)).userId).not.toBe(account.userId);
  });

  it('revokes every session', async () => {
    await restoreBackup();
    expect(await server.postSync(account.token)).toMatchObject({ status: 401 });
  });

  it('keeps records that were not deleted', async () => {
    await restoreBackup();
    const { token } = await server.signIn(account.email);
    expect(await server.downloadRecords(token)).toEqual([buildRecord()]);
  });

  it('keeps the userId of an account created after the backup', async () => {
    const { email, userId } = await server.signIn();
    await restoreBackup();
    expect(await server.signIn(email)).toMatchObject({ userId });
  });

  it('keeps records uploaded after a deletion that is replayed again', async () => {
    await server.sendRequest('DELETE /account/data', { token: account.token });
    await restoreBackup();
    const { token, dataDeletedAt } = await server.signIn(account.email);
    await server.postSync(token, { dataDeletedAt, changes: [buildRecord()] });
    await replayLog();
    const session = await server.signIn(account.email);
    expect(await server.downloadRecords(session.token, dataDeletedAt)).toEqual([buildRecord()]);
  });
});

it('names the line of a truncated event', async () => {
  writeFileSync(logPath, '{"level":30}\n{"level":30,"accountEvent":{"type":"accountDel');
  await expect(readAccountEvents(logPath)).rejects.toThrow('server.log:2');
});

it('refuses a compressed log', async () => {
  writeFileSync(logPath, gzipSync('{"level":30}\n'));
  await expect(readAccountEvents(logPath)).rejects.toThrow('uncompressed JSON log');
});
