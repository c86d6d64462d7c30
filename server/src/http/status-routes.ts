import { ApiError, serverConfigEndpoint } from "@detent/domain/api";
import { sql } from "drizzle-orm";

import type { AppDependencies } from "../dependencies.ts";
import { emptyBodySchema, type Router } from "./router.ts";

export function addStatusRoutes(router: Router, dependencies: AppDependencies): void {
  router.app.get("/health", async (context) => {
    try {
      await dependencies.database.execute(sql`select 1`);
    } catch {
      throw new ApiError("service_unavailable", "the database is unreachable");
    }
    return context.json({ status: "ok" });
  });

  router.addPublicEndpoint(serverConfigEndpoint, emptyBodySchema, () => ({
    oauthProviders: dependencies.oauthProviders.map(({ name }) => name),
    hasLanguageModel: dependencies.languageModel !== null,
    hasStrava: dependencies.strava !== null,
    billingStores: dependencies.billingStores.map(({ name }) => name),
    termsUrl: dependencies.termsUrl,
    privacyUrl: dependencies.privacyUrl,
  }));
}
