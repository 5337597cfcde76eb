import { useRef, useState } from 'react';

import { useDescribeError } from './useDescribeError';

/** Tracks one user action. A call that arrives while one is running is ignored. */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const describeError = useDescribeError();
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
      setError(describeError(cause));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run, isRunning, error, clearError: () => setError(null) };
}
