import type { Network } from '../src/services/device';
import { Emitter } from './Emitter';

/** A switchable connection. It is offline until `connectToServer` names a server. */
export class FakeNetwork implements Network {
  serverUrl = '';
  private isConnected = false;
  private sendRequest: Network['fetch'] | null = null;
  private readonly connectivity = new Emitter<boolean>();
  readonly addConnectivityListener = this.connectivity.addListener;

  connectToServer(serverUrl: string, sendRequest: Network['fetch']): void {
    this.serverUrl = serverUrl;
    this.sendRequest = sendRequest;
    this.setOnline(true);
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.connectivity.emitEvent(isOnline);
  }

  async isOnline(): Promise<boolean> {
    return this.isConnected;
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    if (!this.isConnected || this.sendRequest === null) {
      throw new TypeError('Network request failed');
    }
    return this.sendRequest(url, init);
  }
}
