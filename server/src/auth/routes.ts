import {
  ApiError,
  isValidEmail,
  normalizeEmail,
  requestCodeEndpoint,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  signOutEndpoint,
  verifyCodeEndpoint,
} from "@detent/domain/api";
import { object, string } from "yup";

import type { AppDependencies } from "../dependencies.ts";
import { getClientAddress } from "../http/client-address.ts";
import { consumeRateLimit } from "../http/rate-limits.ts";
import { emptyBodySchema, readBearerToken, type Router } from "../http/router.ts";
import type { Mail } from "./mailer.ts";
import { revokeSession } from "./sessions.ts";
import { consumeSignInCode, createSignInCode } from "./sign-in-codes.ts";
import { signInByEmail } from "./sign-in.ts";

const requestCodeSchema = object({
  email: string().defined().test("email", "email must be a valid address", isValidEmail),
});

const verifyCodeSchema = requestCodeSchema.shape({
  code: string().length(SIGN_IN_CODE_LENGTH).defined(),
});

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Detent code`,
    text: [
      `Your Detent sign-in code is ${code}.`,
      `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.`,
    ].join("\n\n"),
  };
}

export function addAuthRoutes(router: Router, dependencies: AppDependencies): void {
  const { database, mailer, logger, trustedProxyCount, getNow } = dependencies;

  router.addPublicEndpoint(requestCodeEndpoint, requestCodeSchema, async ({ body, context }) => {
    const email = normalizeEmail(body.email);
    await consumeRateLimit(
      dependencies,
      "signInPerClient",
      getClientAddress(context, trustedProxyCount),
    );
    await consumeRateLimit(dependencies, "signInCodePerEmail", email);

    const code = await createSignInCode(dependencies, email);
    try {
      await mailer.sendMail(buildCodeMail(email, code));
    } catch (error) {
      logger.error({ error }, "sending the sign-in code failed");
      throw new ApiError("provider_unavailable", "the SMTP server did not accept the message");
    }
    return {};
  });

  router.addPublicEndpoint(verifyCodeEndpoint, verifyCodeSchema, async ({ body, context }) => {
    const email = normalizeEmail(body.email);
    await consumeRateLimit(
      dependencies,
      "signInPerClient",
      getClientAddress(context, trustedProxyCount),
    );
    if (!(await consumeSignInCode(dependencies, email, body.code))) {
      throw new ApiError("invalid_code", "code is wrong, expired or already used", "code");
    }
    return signInByEmail(database, email, getNow());
  });

  router.addUserEndpoint(signOutEndpoint, emptyBodySchema, async ({ context }) => {
    await revokeSession(database, readBearerToken(context));
    return {};
  });
}
