import { API_ERROR_STATUSES, ApiError, type ApiErrorResponse } from "@detent/domain/api";
import { SYNC_LIMITS } from "@detent/domain/sync";
import { Hono, type Context, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { routePath } from "hono/route";
import type { Logger } from "pino";

import { addAccountRoutes } from "./account/routes.ts";
import { addAuthRoutes } from "./auth/routes.ts";
import { addBaselineRoutes } from "./baseline/routes.ts";
import { addBillingRoutes } from "./billing/routes.ts";
import type { AppDependencies } from "./dependencies.ts";
import { Router } from "./http/router.ts";
import { addStatusRoutes } from "./http/status-routes.ts";
import { addImportRoutes } from "./imports/routes.ts";
import { addOAuthRoutes } from "./oauth/routes.ts";
import { addStravaRoutes } from "./strava/routes.ts";
import { addSyncRoutes } from "./sync/routes.ts";
import { addTuneRoutes } from "./tune/routes.ts";

function sendError(context: Context, error: ApiError): Response {
  return context.json<ApiErrorResponse>({ error: error.toJSON() }, API_ERROR_STATUSES[error.code]);
}

/** Logs the route pattern and not the URL, whose query can hold an OAuth code. */
function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startMs);
    logger.info(
      {
        method: context.req.method,
        route: routePath(context),
        status: context.res.status,
        durationMs,
      },
      "request",
    );
  };
}

function limitBodySize(maxSize: number): MiddlewareHandler {
  const error = new ApiError(
    "payload_too_large",
    `the request body must be at most ${maxSize} bytes`,
  );
  return bodyLimit({
    maxSize,
    onError: (context) => {
      // The rest of the body stays unread, so the connection cannot carry another request.
      context.header("Connection", "close");
      return sendError(context, error);
    },
  });
}

export function createApp(dependencies: AppDependencies): Hono {
  const app = new Hono();
  app.use(logRequests(dependencies.logger), limitBodySize(SYNC_LIMITS.requestBytes));

  const router = new Router(app, dependencies);
  addStatusRoutes(router, dependencies);
  addAuthRoutes(router, dependencies);
  addOAuthRoutes(router, dependencies);
  addAccountRoutes(router, dependencies);
  addSyncRoutes(router, dependencies);
  addBaselineRoutes(router, dependencies);
  addTuneRoutes(router, dependencies);
  addBillingRoutes(router, dependencies);
  addStravaRoutes(router, dependencies);
  addImportRoutes(router, dependencies);

  app.notFound((context) =>
    sendError(context, new ApiError("not_found", "no route matches the method and path")),
  );
  app.onError((error, context) => {
    if (error instanceof ApiError) return sendError(context, error);
    dependencies.logger.error({ error }, "request failed");
    return sendError(context, new ApiError("internal_error", "the request failed on the server"));
  });
  return app;
}
