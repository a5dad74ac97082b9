import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Server } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { deleteExpiredAuthRecords } from './auth/cleanup.ts';
import { closeDatabase } from './database/client.ts';
import type { Dependencies } from './dependencies.ts';
import type { Router } from './http/router.ts';

const CLEANUP_INTERVAL_MS = 10 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the 60 seconds for which common reverse proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

type RunningServer = {
  port: number;
  /** Refuses new connections, waits for running requests and closes the database. */
  stop: () => Promise<void>;
};

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('server is not listening on a TCP port');
  return address.port;
}

export async function startServer(app: Router, dependencies: Dependencies): Promise<RunningServer> {
  const { config, database, logger } = dependencies;
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    // close() ends only the connections that are idle at that moment.
    response.on('finish', () => {
      if (!server.listening) server.closeIdleConnections();
    });
    void handleRequest(request, response);
  });
  await once(server.listen(config.port), 'listening');

  const cleanupTimer = setInterval(() => {
    deleteExpiredAuthRecords(dependencies).catch((error: unknown) => logger.error({ error }, 'Cleanup failed'));
  }, CLEANUP_INTERVAL_MS);

  return {
    port: getListeningPort(server),
    async stop() {
      clearInterval(cleanupTimer);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(shutdownTimer);
      await closeDatabase(database);
    },
  };
}

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    // The listeners stay: under npm, Ctrl-C delivers its signal twice.
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
