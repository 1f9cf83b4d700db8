import type { RequestHandler } from 'express';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { AppContext } from './appContext';
import { createApp } from './createApp';
import { runMaintenance } from './runMaintenance';
import { HOUR_MS } from './time';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Exceeds the 60 s idle timeout of common proxies, so they never reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Completes the requests in flight, then closes the mailer, the recognizer and the database. */
  stopServer(): Promise<void>;
}

export async function startServer(
  context: AppContext,
  middleware?: RequestHandler[],
): Promise<RunningServer> {
  const app = createApp(context, middleware);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  server.listen({ port: context.settings.port, host: context.settings.host });
  await once(server, 'listening');

  let maintenancePromise = runMaintenance(context);
  const maintenanceTimer = setInterval(() => {
    maintenancePromise = runMaintenance(context);
  }, HOUR_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stopServer() {
      clearInterval(maintenanceTimer);
      await Promise.all([closeHttpServer(server), maintenancePromise]);
      context.mailer.close?.();
      await Promise.all([context.recognizer.close(), context.database.destroy()]);
    },
  };
}

async function closeHttpServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
