import { FakeReceiptValidator } from '../dev/FakeReceiptValidator';
import { FakeRecognizer } from '../dev/FakeRecognizer';
import type { AppContext } from '../src/appContext';
import { createSmtpMailer } from '../src/auth/createSmtpMailer';
import { openDatabase } from '../src/database/openDatabase';
import { createLogger } from '../src/logging';
import { parseMailSettings, parseSettings } from '../src/settings';
import { startServer, type RunningServer } from '../src/startServer';
import { ServerFixture, type ServerOptions } from './ServerFixture';

export interface TestServerOptions extends ServerOptions {
  /** Called at each start to replace dependencies. */
  overrideContext?: (context: AppContext) => Partial<AppContext>;
}

/** Runs the app in this process with a manual clock, a fake store and a fake recognizer. */
export class TestServer extends ServerFixture {
  nowMs = Date.now();
  readonly clock = { getNowMs: () => this.nowMs };
  readonly store = new FakeReceiptValidator(this.clock);
  log = '';
  context!: AppContext;
  private runningServer: RunningServer | undefined;

  constructor(private readonly testOptions: TestServerOptions = {}) {
    super(testOptions);
  }

  protected async startListening(): Promise<number> {
    const settings = parseSettings(this.variables);
    const context: AppContext = {
      settings,
      database: await openDatabase(settings),
      logger: createLogger({ write: (line) => (this.log += line) }),
      clock: this.clock,
      mailer: createSmtpMailer(parseMailSettings(this.variables)),
      appleSignInClient: undefined,
      receiptValidators: { ios: this.store, android: this.store },
      recognizer: new FakeRecognizer(),
    };
    this.context = { ...context, ...this.testOptions.overrideContext?.(context) };
    this.runningServer = await startServer(this.context);
    return this.runningServer.port;
  }

  async stopServer(): Promise<void> {
    await this.runningServer?.stopServer();
    this.runningServer = undefined;
  }
}
