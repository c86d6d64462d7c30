import { ApiError, validateInput, type EmptyBody, type Endpoint } from "@detent/domain/api";
import type { Context, Hono } from "hono";
import { object, type Schema } from "yup";

import { findSessionUserId } from "../auth/sessions.ts";
import type { AppDependencies } from "../dependencies.ts";

export const emptyBodySchema: Schema<EmptyBody> = object({});

interface PublicRequest<Body> {
  body: Body;
  context: Context;
}

interface UserRequest<Body> extends PublicRequest<Body> {
  userId: string;
}

/** Reads an empty body as `{}`. */
export async function readJsonBody(context: Context): Promise<unknown> {
  const text = await context.req.text();
  try {
    return text === "" ? {} : JSON.parse(text);
  } catch {
    throw new ApiError("invalid_request", "the request body must be valid JSON");
  }
}

export function readBearerToken(context: Context): string {
  const token = /^Bearer (\S+)$/i.exec(context.req.header("authorization") ?? "")?.[1];
  if (!token)
    throw new ApiError("unauthorized", "the Authorization header must carry a bearer token");
  return token;
}

/** Binds the endpoints declared in domain/ to handlers, so that both sides share their types. */
export class Router {
  constructor(
    /** For routes that are not JSON endpoints of the app: redirects and webhooks. */
    readonly app: Hono,
    private readonly dependencies: Pick<AppDependencies, "database" | "getNow">,
  ) {}

  addPublicEndpoint<RequestBody, ResponseBody extends object>(
    endpoint: Endpoint<RequestBody, ResponseBody>,
    bodySchema: Schema<NoInfer<RequestBody>>,
    handleRequest: (
      request: PublicRequest<RequestBody>,
    ) => Promise<NoInfer<ResponseBody>> | NoInfer<ResponseBody>,
  ): void {
    this.app.on(endpoint.method, endpoint.path, async (context) => {
      const body = validateInput(bodySchema, await readJsonBody(context));
      return context.json<object>(await handleRequest({ body, context }));
    });
  }

  addUserEndpoint<RequestBody, ResponseBody extends object>(
    endpoint: Endpoint<RequestBody, ResponseBody>,
    bodySchema: Schema<NoInfer<RequestBody>>,
    handleRequest: (request: UserRequest<RequestBody>) => Promise<NoInfer<ResponseBody>>,
  ): void {
    const { database, getNow } = this.dependencies;
    this.app.on(endpoint.method, endpoint.path, async (context) => {
      const userId = await findSessionUserId(database, readBearerToken(context), getNow());
      if (!userId) throw new ApiError("unauthorized", "the bearer token is unknown or expired");
      const body = validateInput(bodySchema, await readJsonBody(context));
      return context.json<object>(await handleRequest({ body, context, userId }));
    });
  }
}
