import { once } from "node:events";

import { ADVICE_TIMEOUT_MS, APP_URL_PREFIX } from "@detent/domain/api";
import { number, object, string } from "yup";

import { loadLanguageModel } from "./advice/load-language-model.ts";
import { createApp } from "./app.ts";
import { createSmtpMailer } from "./auth/mailer.ts";
import { loadBillingStores } from "./billing/load-stores.ts";
import { connectDatabase } from "./db/database.ts";
import { migrateDatabase } from "./db/migrate.ts";
import type { AppDependencies } from "./dependencies.ts";
import { ConfigurationError, readEnvironment, urlSchema } from "./environment.ts";
import { startHttpServer } from "./http/listen.ts";
import { createKeyring } from "./keyring.ts";
import { createLogger } from "./logger.ts";
import { loadOAuthProviders } from "./oauth/load-providers.ts";
import { loadStravaConfig } from "./strava/config.ts";
import { startWorker } from "./worker.ts";

const environmentSchema = object({
  DATABASE_URL: string().required(),
  SERVER_SECRET: string().required().min(32),
  PUBLIC_URL: urlSchema.required(),
  SMTP_URL: urlSchema.required(),
  MAIL_FROM: string().required(),
  TERMS_URL: urlSchema.required(),
  PRIVACY_URL: urlSchema.required(),
  // loadLanguageModel reads these. They are optional everywhere except in production.
  LLM_BASE_URL: string().required(),
  LLM_API_KEY: string().required(),
  LLM_MODEL: string().required(),
  PORT: number().integer().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: number().integer().min(0).required(),
  LOG_LEVEL: string().oneOf(["error", "warn", "info"]).default("info"),
});

async function runServer(): Promise<void> {
  const environment = readEnvironment(environmentSchema, process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const dependencies: AppDependencies = {
    database: connectDatabase(environment.DATABASE_URL, logger),
    logger,
    keyring: createKeyring(environment.SERVER_SECRET),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    getNow: () => new Date(),
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    appUrlPrefixes: [APP_URL_PREFIX],
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    termsUrl: environment.TERMS_URL,
    privacyUrl: environment.PRIVACY_URL,
    languageModel: loadLanguageModel(process.env),
    adviceTimeoutMs: ADVICE_TIMEOUT_MS,
    oauthProviders: loadOAuthProviders(process.env),
    billingStores: loadBillingStores(process.env),
    strava: loadStravaConfig(process.env),
  };

  await migrateDatabase(dependencies.database);
  const worker = await startWorker(dependencies);
  const httpServer = await startHttpServer(createApp(dependencies), environment.PORT);
  logger.info({ port: httpServer.port }, "server listening");

  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await Promise.all([httpServer.close(), worker.stop()]);
  await dependencies.database.$client.end();
  logger.info("server stopped");
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof ConfigurationError)) throw error;
  console.error(error.message);
  process.exit(1);
}
