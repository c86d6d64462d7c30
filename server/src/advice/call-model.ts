import type { AppDependencies } from "../dependencies.ts";

/** A class of its own, because the log shows an error's type and not its message. */
class AdviceTimeoutError extends Error {}

/**
 * Runs `callModel` under one deadline, which holds even when it ignores `signal`. Logs a failure
 * or a timeout and returns null.
 */
export async function callModelWithDeadline<Result>(
  { adviceTimeoutMs, logger }: Pick<AppDependencies, "adviceTimeoutMs" | "logger">,
  callModel: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  const abortController = new AbortController();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timeoutId = setTimeout(() => {
      reject(new AdviceTimeoutError(`the model did not reply within ${adviceTimeoutMs} ms`));
      abortController.abort();
    }, adviceTimeoutMs);
  });

  try {
    return await Promise.race([callModel(abortController.signal), deadline]);
  } catch (error) {
    logger.warn({ error }, "the advice model failed");
    return null;
  } finally {
    clearTimeout(timeoutId);
  }
}
