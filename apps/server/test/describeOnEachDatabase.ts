import { DATABASE_KINDS } from './testDatabase';
import { TestServer, type TestServerOptions } from './TestServer';

/** Declares the suite once per database. Its tests share one server and use separate accounts. */
export function describeOnEachDatabase(
  title: string,
  options: TestServerOptions,
  declareTests: (server: TestServer) => void,
): void {
  describe.each(DATABASE_KINDS)(`${title} on %s`, (databaseKind) => {
    const server = new TestServer({ ...options, databaseKind });
    beforeAll(() => server.setUpFixture());
    beforeEach(() => {
      server.nowMs = Date.now();
    });
    afterAll(() => server.tearDownFixture());
    declareTests(server);
  });
}
