import { buildMedication } from '@gout/domain/test/builders';
import { createFakeServices } from '@gout/mobile/dev/createFakeServices';
import { createNodeDatabases } from '@gout/mobile/dev/nodeDatabases';
import { createAppStores } from '@gout/mobile/src/state/appStores';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { buildResponse } from '../fetchOverHttp';

/** In-memory databases that, like files, keep their content until they are deleted. */
function createDurableDatabases() {
  const databaseByName = new Map();
  return {
    openDatabase(name) {
      if (!databaseByName.has(name)) {
        databaseByName.set(name, createNodeDatabases().openDatabase(name));
      }
      return { ...databaseByName.get(name), close() {} };
    },
    deleteDatabase(name) {
      databaseByName.get(name)?.close();
      databaseByName.delete(name);
    },
  };
}

/** The app's real stores without the scheduler, on a network that the simulation controls. */
export class SimulatedDevice {
  /** `none`, `requestLost` or `responseLost`. */
  networkFault = 'none';
  stores;
  private readonly services = createFakeServices(createDurableDatabases());
  private responseResolvers = [];

  constructor(
    private readonly server,
    clockOffsetMs,
  ) {
    this.services.clock = {
      getNowMs: () => server.nowMs + clockOffsetMs,
      getUtcOffsetMinutes: () => 0,
    };
    this.services.network.connectToServer('', (path, init) => this.sendRequest(path, init));
    this.restartApp();
  }

  restartApp() {
    this.stores?.syncClient.cancelRequest();
    this.stores = createAppStores(this.services);
    this.stores.diaryFiles.openActiveFile();
  }

  async signIn() {
    await this.stores.account.signOut();
    await this.stores.account.signIn(await this.server.createSession(), null);
  }

  readValue(id) {
    return this.stores.diary.view.listMedications().find((medication) => medication.id === id)
      ?.customName;
  }

  writeValue(id, value) {
    if (value === undefined) this.stores.diary.deleteEntity('medication', id);
    else this.stores.diary.saveEntity('medication', buildMedication(id, { customName: value }));
  }

  /** The server handles the request at once. The response waits for `deliverResponses`. */
  async startSync() {
    void this.stores.syncClient.syncBatch();
    await flushMicrotasks();
  }

  async deliverResponses() {
    for (const resolve of this.responseResolvers.splice(0)) resolve();
    await flushMicrotasks();
  }

  syncBatch() {
    return this.completeRequest(this.stores.syncClient.syncBatch());
  }

  deleteAllData() {
    return this.completeRequest(this.stores.account.deleteAllData());
  }

  /** Delivers only the newest response, so that older ones arrive out of order. */
  private async completeRequest(result) {
    await flushMicrotasks();
    this.responseResolvers.pop()();
    return result;
  }

  private async sendRequest(path, { body }) {
    if (path === '/auth/session') return buildResponse(204, '');
    const fault = this.networkFault;
    const result = fault === 'requestLost' ? null : await this.server.handleRequest(path, body);
    await new Promise((resolve) => this.responseResolvers.push(resolve));
    if (fault !== 'none') throw new TypeError('Network request failed');
    return buildResponse(result.status, JSON.stringify(result.body));
  }
}
