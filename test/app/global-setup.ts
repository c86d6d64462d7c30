import { startScript, type RunningScript } from "../server/child-process";

declare global {
  var testServerProcess: RunningScript;
}

export default async function startServerProcess(): Promise<void> {
  globalThis.testServerProcess = await startScript("test/app/server-process.ts", [/^http:/]);
  process.env.TEST_API_URL = globalThis.testServerProcess.readyLine;
}
