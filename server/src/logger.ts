import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps an allowlist of fields. An error's message and other properties can quote a request body
 * or a table row, and so a card number.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .+$/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
