import { useRef, useState } from 'react';

/**
 * Tracks one user action. `action` must reject with an `Error` whose message is written for the
 * user. A call that arrives while one is running is ignored.
 */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (cause) {
      setError(cause instanceof Error ? cause.message : "That didn't work. Try again.");
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
