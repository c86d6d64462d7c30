import { spawn } from "node:child_process";

import { DEMO_EMAIL } from "./endpoints";
import { ensureDatabase } from "./server/databases";
import { API_PORT, DEV_DATABASE_NAME, findDevHost, METRO_PORT } from "./settings";

function printInstructions(host: string): void {
  console.log(`
Detent is starting.

  Phone     Open the development build (see README.md) and enter http://${host}:${METRO_PORT}
  Browser   http://localhost:${METRO_PORT}
  Sign in   ${DEMO_EMAIL} has two bikes and a season of history; any other address starts empty.
            The code appears here and in the app.
`);
}

/** Starts the API and Metro. When either stops, so does the other. */
function startProcesses(host: string): void {
  const metroArguments = [
    "start",
    "--dev-client",
    host === "localhost" ? "--localhost" : "--lan",
    "--port",
    String(METRO_PORT),
    "dev",
  ];
  const childProcesses = [
    spawn("tsx", ["watch", "--clear-screen=false", "dev/server/main.ts"], {
      stdio: ["ignore", "inherit", "inherit"],
    }),
    spawn("expo", metroArguments, {
      stdio: "inherit",
      // EXPO_OFFLINE stops the Expo CLI from asking for an account.
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_PUBLIC_API_PORT: String(API_PORT),
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    }),
  ];
  const stopProcesses = () => childProcesses.forEach((childProcess) => childProcess.kill());

  process.on("SIGINT", stopProcesses).on("SIGTERM", stopProcesses);
  for (const childProcess of childProcesses) {
    childProcess.on("exit", (exitCode) => {
      process.exitCode ??= exitCode ?? 0;
      stopProcesses();
    });
  }
}

async function startDevelopment(): Promise<void> {
  try {
    await ensureDatabase(DEV_DATABASE_NAME);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot use PostgreSQL (${message || String(code)}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT for a role that can create databases.`,
    );
    process.exit(1);
  }
  const host = findDevHost();
  printInstructions(host);
  startProcesses(host);
}

void startDevelopment();
