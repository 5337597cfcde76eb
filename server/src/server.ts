import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { HOUR_MS } from './clock';
import type { Dependencies } from './dependencies';
import { runMaintenance } from './services/maintenance';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Longer than the 60 s for which common proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * Listens, schedules maintenance and returns the port. On SIGINT or SIGTERM it finishes the
 * requests in flight and releases its resources, which lets the process exit.
 */
export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
): Promise<number> {
  const { config, logger, pool } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(config.PORT);
  await once(server, 'listening');
  const stopMaintenance = scheduleMaintenance(dependencies);

  async function shutDown() {
    if (!server.listening) return;
    logger.info('shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    // `close` skips keep-alive connections that become idle after the call.
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    await Promise.all([once(server.close(), 'close'), stopMaintenance()]);
    await pool.end();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void shutDown());

  const { port } = server.address() as AddressInfo;
  logger.info({ port }, 'listening');
  return port;
}

/** Runs now and then hourly. The returned function stops it and waits for a run in progress. */
function scheduleMaintenance(dependencies: Dependencies): () => Promise<void> {
  const startRun = () =>
    runMaintenance(dependencies).catch((err: unknown) => {
      dependencies.logger.error({ err }, 'maintenance failed');
    });
  let currentRun = startRun();
  const timer = setInterval(() => {
    currentRun = startRun();
  }, HOUR_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
