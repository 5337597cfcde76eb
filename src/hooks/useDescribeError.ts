import { UserFacingError } from '@/services/userFacingError';
import { useServices } from '@/stores/StoresProvider';

/** Returns a function that words a caught error for the user, and reports an unexpected one. */
export function useDescribeError(): (error: unknown) => string {
  const { crashReporter } = useServices();
  return (error) => {
    if (error instanceof UserFacingError) return error.message;
    crashReporter.recordError(error);
    return "That didn't work. Try again.";
  };
}
