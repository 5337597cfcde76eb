import { Piscina } from 'piscina';

const THREAD_IDLE_TIMEOUT_MS = 60_000;

export interface PasswordHasher {
  hashPassword: (password: string) => Promise<string>;
  /** Takes the same time without a `hash`, so that timing does not reveal who has an account. */
  verifyPassword: (password: string, hash: string | null | undefined) => Promise<boolean>;
}

/** Runs bcrypt in worker threads, because each hash would block the event loop. */
export function createPasswordHasher({ cost }: { cost: number }): PasswordHasher {
  const workerPool = new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    name: 'hashPassword',
    minThreads: 1,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  });

  function hashPassword(password: string) {
    return workerPool.run({ password, cost }) as Promise<string>;
  }

  return {
    hashPassword,
    async verifyPassword(password, hash) {
      if (hash)
        return (await workerPool.run({ password, hash }, { name: 'comparePassword' })) === true;
      await hashPassword(password);
      return false;
    },
  };
}
