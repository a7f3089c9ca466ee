import pino, {
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/**
 * Keeps only the fields that describe the fault. Other fields can hold user
 * data: the `detail` of a PostgreSQL error repeats the values of the row.
 */
function serializeError(error: Error): object {
  const { type, code, message, stack } = pino.stdSerializers.err(error);
  return { type, code, message, stack };
}

/** Creates a JSON logger that writes to `destination`, or else to stdout. */
export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
