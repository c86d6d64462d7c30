import { ADVICE_TIMEOUT_MS, APP_URL_PREFIX } from "@detent/domain/api";
import { Hono } from "hono";
import { cors } from "hono/cors";

import { createApp } from "@/server/src/app";
import { connectDatabase } from "@/server/src/db/database";
import { migrateDatabase } from "@/server/src/db/migrate";
import type { AppDependencies } from "@/server/src/dependencies";
import { startHttpServer } from "@/server/src/http/listen";
import { Router } from "@/server/src/http/router";
import { createKeyring } from "@/server/src/keyring";
import { createLogger } from "@/server/src/logger";

import { createFakeBillingStores } from "./fake-billing";
import { FakeMailer } from "./fake-mailer";
import { addFakeOAuthProviders } from "./fake-oauth";
import { addFakeStrava } from "./fake-strava";

interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  /** The host in the URLs that a browser opens. With "localhost", only this computer can connect. */
  host: string;
  mailer?: FakeMailer;
  overrides?: Partial<AppDependencies>;
}

export interface DevServer {
  url: string;
  dependencies: AppDependencies;
  /** Accepts further routes until the first request. */
  router: Router;
  close: () => Promise<void>;
}

/** Runs the real app with fakes for mail, the sign-in providers, the stores and Strava. */
export async function startDevServer({
  databaseUrl,
  port,
  host,
  mailer = new FakeMailer(),
  overrides,
}: DevServerOptions): Promise<DevServer> {
  const logger = createLogger("error");
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  const app = new Hono();
  // The browser preview has another origin than the API.
  app.use(cors());
  const httpServer = await startHttpServer(
    app,
    port,
    host === "localhost" ? "127.0.0.1" : undefined,
  );
  const urls = {
    localUrl: `http://127.0.0.1:${httpServer.port}`,
    publicUrl: `http://${host}:${httpServer.port}`,
  };

  const dependencies: AppDependencies = {
    database,
    logger,
    keyring: createKeyring("development"),
    mailer,
    getNow: () => new Date(),
    publicUrl: urls.publicUrl,
    appUrlPrefixes: [APP_URL_PREFIX],
    trustedProxyCount: 0,
    termsUrl: "https://example.com/terms",
    privacyUrl: "https://example.com/privacy",
    languageModel: null,
    adviceTimeoutMs: ADVICE_TIMEOUT_MS,
    oauthProviders: await addFakeOAuthProviders(app, urls),
    billingStores: createFakeBillingStores(),
    strava: addFakeStrava(app, urls),
    ...overrides,
  };
  const api = createApp(dependencies);
  app.all("*", (context) => api.fetch(context.req.raw, context.env));
  const router = new Router(api, dependencies);
  mailer.addRoutes(router);

  return {
    url: urls.localUrl,
    dependencies,
    router,
    close: async () => {
      await httpServer.close();
      await database.$client.end();
    },
  };
}
