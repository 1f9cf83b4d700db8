import { syncRequestSchema } from '@gout/protocol';
import { deleteUserData } from '../../apps/server/src/account/deleteUserData';
import { insertUser } from '../../apps/server/src/auth/users';
import { syncRecords } from '../../apps/server/src/sync/syncRecords';

/** The server's real sync and deletion code for one account, without HTTP or authentication. */
export class SimulatedServer {
  nowMs = Date.parse('2026-03-20T12:00:00Z');
  private userId;

  constructor(
    private readonly database,
    private readonly identity,
  ) {}

  async createSession() {
    const { id, dataDeletedAt } = await insertUser(this.database, this.identity);
    this.userId = id;
    return { token: 'token', userId: id, dataDeletedAt };
  }

  async handleRequest(path, body) {
    const { database, userId, nowMs } = this;
    if (path === '/account/data') {
      return { status: 200, body: await deleteUserData(database, userId, nowMs) };
    }
    return syncRecords(database, userId, syncRequestSchema.parse(JSON.parse(body)), nowMs);
  }
}
