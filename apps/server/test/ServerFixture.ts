import {
  entitlementResponseSchema,
  sessionResponseSchema,
  syncResponseSchema,
  type DiaryRecord,
  type EntitlementResponse,
  type SessionResponse,
} from '@gout/protocol';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { Mailbox } from './Mailbox';
import { createTestDatabase, type DatabaseKind, type TestDatabase } from './testDatabase';

export const TEST_SESSION_SECRET = 'test-secret-of-at-least-32-characters';

export interface ServerOptions {
  databaseKind?: DatabaseKind;
  /** Overrides environment variables. */
  variables?: Record<string, string>;
}

interface RequestOptions {
  token?: string;
  /** A string or Buffer is sent unchanged, any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

interface TestResponse {
  status: number;
  headers: Record<string, string>;
  body: unknown;
}

type TestAccount = SessionResponse & { email: string };
type TestPurchase = EntitlementResponse & { transactionId: string };

export function buildEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** A server with its own database and mailbox, and an HTTP client for it. */
export abstract class ServerFixture {
  readonly mailbox = new Mailbox();
  url = '';
  variables: Record<string, string> = {};
  private testDatabase: TestDatabase | undefined;

  constructor(private readonly options: ServerOptions = {}) {}

  /** Returns the port. */
  protected abstract startListening(): Promise<number>;
  /** Keeps the database and the mailbox. */
  abstract stopServer(): Promise<unknown>;

  async setUpFixture(): Promise<this> {
    await this.mailbox.startSmtpServer();
    this.testDatabase = await createTestDatabase(this.options.databaseKind);
    this.variables = {
      HOST: '127.0.0.1',
      PORT: '0',
      SESSION_SECRET: TEST_SESSION_SECRET,
      SMTP_URL: this.mailbox.smtpUrl,
      ...this.testDatabase.variables,
      ...this.options.variables,
    };
    await this.startServer();
    return this;
  }

  /** Starts the server on the existing database. `url` changes. */
  async startServer(): Promise<void> {
    this.url = `http://127.0.0.1:${await this.startListening()}`;
  }

  async tearDownFixture(): Promise<void> {
    await this.stopServer();
    await Promise.all([this.mailbox.stopSmtpServer(), this.testDatabase?.dropDatabase()]);
  }

  /** `route` is `<method> <path>`. Uses node:http because the React Native preset replaces fetch. */
  async sendRequest(
    route: string,
    { token, body, headers }: RequestOptions = {},
  ): Promise<TestResponse> {
    const [method, path] = route.split(' ');
    const authorization = token === undefined ? {} : { Authorization: `Bearer ${token}` };
    const request = sendHttpRequest(`${this.url}${path}`, {
      method,
      headers: { 'Content-Type': 'application/json', ...authorization, ...headers },
    });
    request.end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));
    const [response] = await once(request, 'response');
    const text = await readText(response);
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  async requestCode(email: string): Promise<string> {
    await this.sendRequest('POST /auth/code', { body: { email, language: 'en' } });
    return this.mailbox.getLastCode(email);
  }

  async signIn(email = buildEmail()): Promise<TestAccount> {
    const code = await this.requestCode(email);
    const { body } = await this.sendRequest('POST /auth/verify', { body: { email, code } });
    return { ...sessionResponseSchema.parse(body), email };
  }

  async buyPremium(token?: string, transactionId: string = randomUUID()): Promise<TestPurchase> {
    const body = { platform: 'ios', receipt: `fake:premium_monthly:${transactionId}` };
    const response = await this.sendRequest('POST /entitlements', { token, body });
    return { ...entitlementResponseSchema.parse(response.body), transactionId };
  }

  async createPremiumAccount(): Promise<TestAccount & TestPurchase> {
    const account = await this.signIn();
    return { ...account, ...(await this.buyPremium(account.token)) };
  }

  postSync(token: string, fields: object = {}): Promise<TestResponse> {
    const body = { lastSyncedAt: 0, dataDeletedAt: 0, changes: [], ...fields };
    return this.sendRequest('POST /sync', { token, body });
  }

  async downloadRecords(token: string, dataDeletedAt = 0): Promise<DiaryRecord[]> {
    const records: DiaryRecord[] = [];
    let lastSyncedAt = 0;
    let hasMore = true;
    while (hasMore) {
      const response = await this.postSync(token, { lastSyncedAt, dataDeletedAt });
      const page = syncResponseSchema.parse(response.body);
      records.push(...page.records);
      lastSyncedAt = page.syncedAt;
      hasMore = page.hasMore;
    }
    return records;
  }
}
