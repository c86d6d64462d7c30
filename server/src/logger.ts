import { pino, type DestinationStream, type Logger } from "pino";

interface SerializedError {
  type: string;
  code?: unknown;
  status?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/** Leaves out the message: Drizzle's quotes query parameters, and an SMTP server's quotes the recipient. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split("\n").length;
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    status: "status" in error ? error.status : undefined,
    stack: error.stack?.split("\n").slice(messageLineCount).join("\n"),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error under the key `error`, so that it is serialized without its message. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
