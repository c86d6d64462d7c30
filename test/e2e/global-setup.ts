import { dropDatabase } from "@/dev/server/databases";

import { startScript } from "../server/child-process";

const METRO_PORT = "8191";
const DEV_ENVIRONMENT = {
  METRO_PORT,
  API_PORT: "3191",
  DEV_DATABASE_NAME: "detent_e2e",
  DEV_HOST: "localhost",
  NODE_ENV: "development",
  // The walks expect the rule-based model.
  LLM_BASE_URL: "",
  LLM_API_KEY: "",
  LLM_MODEL: "",
  // Stops the Expo CLI from downloading React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs what `npm run dev` runs, on other ports and a new database, unless E2E_APP_URL names a running preview. */
export default async function startPreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_APP_URL) return undefined;

  await dropDatabase(DEV_ENVIRONMENT.DEV_DATABASE_NAME);
  const preview = await startScript(
    "dev/start.ts",
    [/API ready/, /Waiting on http/],
    DEV_ENVIRONMENT,
  );
  process.env.E2E_APP_URL = `http://localhost:${METRO_PORT}`;
  process.env.DEV_DATABASE_NAME = DEV_ENVIRONMENT.DEV_DATABASE_NAME;
  return async () => {
    await preview.stop();
    await dropDatabase(DEV_ENVIRONMENT.DEV_DATABASE_NAME);
  };
}
