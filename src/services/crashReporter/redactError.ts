const STACK_FRAME = /^\s+at /;

/**
 * Keeps an error's type and stack frames only. A message can quote an e-mail address, a token or
 * project content, and no filter can tell which do.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown value of type ${typeof error}`);

  const stackFrames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...stackFrames].join('\n');
  return redactedError;
}
