import { APP_URL_PREFIX } from "@detent/domain/api";

import { loadLanguageModel } from "@/server/src/advice/load-language-model";
import { startWorker } from "@/server/src/worker";

import { API_PORT, DEV_DATABASE_NAME, findDevHost, METRO_PORT } from "../settings";
import { ensureDatabase } from "./databases";
import { seedDemoUser } from "./demo-data";
import { startDevServer } from "./dev-server";
import { FakeMailer } from "./fake-mailer";

async function runDevServer(): Promise<void> {
  const { dependencies } = await startDevServer({
    databaseUrl: await ensureDatabase(DEV_DATABASE_NAME),
    port: API_PORT,
    host: findDevHost(),
    mailer: new FakeMailer(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`)),
    overrides: {
      languageModel: loadLanguageModel(process.env),
      appUrlPrefixes: [
        APP_URL_PREFIX,
        `http://localhost:${METRO_PORT}/`,
        `http://127.0.0.1:${METRO_PORT}/`,
      ],
    },
  });
  await seedDemoUser(dependencies);
  await startWorker(dependencies);
  console.log(`API ready at ${dependencies.publicUrl}`);
}

void runDevServer();
