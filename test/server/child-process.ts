import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

export interface RunningScript {
  childProcess: ChildProcess;
  /** The line of standard output that matched the last remaining pattern. */
  readyLine: string;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Runs a TypeScript file in its own process and waits until it has printed a match for each of `readyPatterns`. */
export async function startScript(
  scriptPath: string,
  readyPatterns: RegExp[],
  environment: Record<string, string> = {},
): Promise<RunningScript> {
  const childProcess = spawn(process.execPath, ["--import", "tsx", scriptPath], {
    env: { ...process.env, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitEvent = once(childProcess, "exit");

  const readyLine = await new Promise<string>((resolve, reject) => {
    let remainingPatterns = readyPatterns;
    createInterface(childProcess.stdout).on("line", (line) => {
      remainingPatterns = remainingPatterns.filter((pattern) => !pattern.test(line));
      if (remainingPatterns.length === 0) resolve(line);
    });
    childProcess.on("exit", (exitCode) =>
      reject(new Error(`${scriptPath} exited with code ${String(exitCode)} before it was ready`)),
    );
  });

  return {
    childProcess,
    readyLine,
    stop: async (signal) => {
      childProcess.kill(signal);
      await exitEvent;
    },
  };
}
