import express from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';

/** The base of the fakes that replace an Apple or Google HTTP API. */
export class LoopbackService {
  url = '';
  /** When set, every request receives this response. */
  forcedResponse: { status: number; body?: unknown } | undefined;

  protected readonly app = express()
    .use(express.urlencoded())
    .use((_request, response, next) => {
      if (!this.forcedResponse) return next();
      response.status(this.forcedResponse.status).send(this.forcedResponse.body);
    });
  private readonly server = createServer(this.app);

  private async startService() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
  }

  private async stopService() {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  /** Runs the service for the duration of the test file. */
  registerHooks() {
    beforeAll(() => this.startService());
    afterEach(() => {
      this.forcedResponse = undefined;
    });
    afterAll(() => this.stopService());
    return this;
  }
}
