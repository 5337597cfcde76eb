import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs an entry point on a free port, for a test or a benchmark, and waits until it listens. */
export async function startServerProcess(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment, PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop(): Promise<number | null> {
    child.kill('SIGTERM');
    await exit;
    return child.exitCode;
  }

  for await (const line of createInterface(child.stdout)) {
    const port = /"port":(\d+)/.exec(line)?.[1];
    if (!port) continue;
    // Leaving the loop pauses the pipe, and a full pipe would block the server's logger.
    setImmediate(() => child.stdout.resume());
    return { baseUrl: `http://127.0.0.1:${port}`, stop };
  }
  throw new Error(`"node ${nodeArguments.join(' ')}" exited before it listened`);
}
