import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

/** An allowlist, because pg attaches row values and its client object to errors. */
function serializeError(error: Error) {
  const { type, message, stack, code } = stdSerializers.err(error);
  return { type, message, stack, code: code as unknown };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
