import { Hono } from "hono";
import { basicAuth } from "hono/basic-auth";

import { addQueryParameters } from "@/server/src/http/app-redirect";

import { formatToken, issueTokens, type FakeAthletes } from "./athletes";
import { renderAuthorizationPage } from "./pages";
import { createFault, throwConfiguredFailure } from "./responses";

export const CLIENT_CREDENTIALS = { clientId: "1", clientSecret: "development" };

export function createOAuthRoutes(athletes: FakeAthletes): Hono {
  const { clientId, clientSecret } = CLIENT_CREDENTIALS;
  const app = new Hono();

  app.get("/mobile/authorize", (context) => context.html(renderAuthorizationPage()));

  app.post("/mobile/authorize", async (context) => {
    const { redirect_uri: redirectUri = "", state = "" } = context.req.query();
    const {
      athleteId = "",
      decision,
      activityScope,
    } = await context.req.parseBody<Record<string, string>>();
    if (decision !== "approve") {
      return context.redirect(addQueryParameters(redirectUri, { state, error: "access_denied" }));
    }
    const athlete = athletes.getAthlete(athleteId);
    athlete.isAuthorized = true;
    const scope = activityScope ? `read,${activityScope}` : "read";
    return context.redirect(
      addQueryParameters(redirectUri, { state, code: formatToken("code", athlete), scope }),
    );
  });

  app.post("/token", async (context) => {
    const form = await context.req.parseBody();
    if (form.client_id !== clientId || form.client_secret !== clientSecret)
      throw createFault(401, "Application");

    const isRefresh = form.grant_type === "refresh_token";
    const athlete = isRefresh
      ? athletes.findTokenOwner(form.refresh_token, "refresh")
      : athletes.findTokenOwner(form.code, "code");
    if (!athlete) throw createFault(400, isRefresh ? "RefreshToken" : "AuthorizationCode");
    throwConfiguredFailure(athlete, context);
    const tokens = issueTokens(athlete);
    return context.json(isRefresh ? tokens : { ...tokens, athlete: { id: Number(athlete.id) } });
  });

  app.post(
    "/revoke",
    basicAuth({ username: clientId, password: clientSecret }),
    async (context) => {
      const athlete = athletes.findTokenOwner((await context.req.parseBody()).token, "refresh");
      if (athlete) {
        throwConfiguredFailure(athlete, context);
        athlete.isAuthorized = false;
      }
      return context.body(null, 200);
    },
  );
  return app;
}
