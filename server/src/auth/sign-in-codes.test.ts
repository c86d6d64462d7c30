import { randomUUID } from "node:crypto";

import { requestCodeEndpoint, verifyCodeEndpoint } from "@detent/domain/api";
import { addSeconds } from "date-fns";
import { eq } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from "vitest";

import { REFUSED_DOMAIN, startSmtpServer, type LocalSmtpServer } from "@/test/fakes/smtp-server";
import { createTestUser, startTestServer, type TestServer } from "@/test/server/test-server";

import { signInCodes } from "../db/tables/auth.ts";
import { createLogger } from "../logger.ts";
import { createSmtpMailer } from "./mailer.ts";

const NOW = new Date("2026-06-01T12:00:00.000Z");
const WRONG_CODE = "xxxxxx";
const INVALID_CODE_ERROR = { code: "invalid_code", field: "code" };
const getNow = vi.fn(() => NOW);
const logLines: string[] = [];
let smtpServer: LocalSmtpServer;
let server: TestServer;

beforeAll(async () => {
  smtpServer = await startSmtpServer();
  server = await startTestServer({
    mailer: createSmtpMailer(smtpServer.url, "Detent <codes@example.com>"),
    logger: createLogger("info", { write: (line) => logLines.push(line) }),
    getNow,
  });
});
afterEach(() => getNow.mockReset());
afterAll(() => Promise.all([server.close(), smtpServer.close()]));

async function requestCode(email = `${randomUUID()}@example.com`) {
  await server.api.callEndpoint(requestCodeEndpoint, { email });
  const message = smtpServer.messagesByRecipient.get(email) ?? "";
  return { email, code: /code is (\d{6})/.exec(message)?.[1] ?? "" };
}

function verifyCode(email: string, code: string) {
  return server.api.callEndpoint(verifyCodeEndpoint, { email, code });
}

function verifyConcurrently(email: string, code: string, requestCount: number) {
  return Promise.allSettled(Array.from({ length: requestCount }, () => verifyCode(email, code)));
}

function selectCodeRows(email: string) {
  const { database, keyring } = server.dependencies;
  return database
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHash, keyring.hashText(email)));
}

describe("POST /auth/code", () => {
  it("delivers a six-digit code over SMTP to the normalized address", async () => {
    await requestCode("  Mixed.Case@Example.com ");

    const message = smtpServer.messagesByRecipient.get("mixed.case@example.com");
    expect(message).toContain("From: Detent <codes@example.com>");
    expect(message).toMatch(/Subject: \d{6} is your Detent code/);
  });

  it("stores neither the code nor the address in plain text", async () => {
    const { email, code } = await requestCode();

    const rows = await selectCodeRows(email);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(code);
    expect(JSON.stringify(rows)).not.toContain(email);
  });

  it("returns the same response for a known and an unknown address", async () => {
    const { user } = await createTestUser(server);

    const responses = await Promise.all(
      [user.email, "unknown@example.com"].map((email) =>
        server.api.callEndpoint(requestCodeEndpoint, { email }),
      ),
    );

    expect(responses).toEqual([{}, {}]);
  });

  it.each([
    "rider@",
    "first@example.com, second@example.com",
    "rider@example.com\r\nBcc: other@example.com",
    `${"a".repeat(250)}@example.com`,
  ])("rejects the address %j", async (email) => {
    await expect(requestCode(email)).rejects.toMatchObject({
      code: "invalid_request",
      field: "email",
    });
  });

  it("returns provider_unavailable for a refused recipient, without logging the address", async () => {
    await expect(requestCode(`rider@${REFUSED_DOMAIN}`)).rejects.toMatchObject({
      code: "provider_unavailable",
    });

    expect(logLines.join()).toContain("sending the sign-in code failed");
    expect(logLines.join()).not.toContain(REFUSED_DOMAIN);
  });
});

describe("POST /auth/verify", () => {
  it("creates an account for a new address", async () => {
    const { email, code } = await requestCode();

    expect(await verifyCode(email, code)).toMatchObject({ user: { email }, isNewUser: true });
  });

  it("returns the account of a known address", async () => {
    const { user } = await createTestUser(server);
    const { email, code } = await requestCode(user.email);

    expect(await verifyCode(email, code)).toMatchObject({
      user: { id: user.id },
      isNewUser: false,
    });
  });

  it("accepts one of five concurrent requests with the correct code", async () => {
    const { email, code } = await requestCode();

    const results = await verifyConcurrently(email, code, 5);

    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
  });

  it("rejects the code of another address", async () => {
    const { code } = await requestCode();

    await expect(verifyCode("other@example.com", code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it("accepts a code after 599 seconds", async () => {
    const { email, code } = await requestCode();
    getNow.mockReturnValue(addSeconds(NOW, 599));

    await expect(verifyCode(email, code)).resolves.toHaveProperty("token");
  });

  it("rejects a code after 600 seconds", async () => {
    const { email, code } = await requestCode();
    getNow.mockReturnValue(addSeconds(NOW, 600));

    await expect(verifyCode(email, code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it("accepts the correct code after 4 failed attempts", async () => {
    const { email, code } = await requestCode();
    await verifyConcurrently(email, WRONG_CODE, 4);

    await expect(verifyCode(email, code)).resolves.toHaveProperty("token");
  });

  it("rejects the correct code after 5 failed attempts", async () => {
    const { email, code } = await requestCode();
    await verifyConcurrently(email, WRONG_CODE, 5);

    await expect(verifyCode(email, code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  it("compares only 5 of 30 concurrent guesses", async () => {
    const { email } = await requestCode();

    await verifyConcurrently(email, WRONG_CODE, 30);

    expect(await selectCodeRows(email)).toMatchObject([{ attemptCount: 5 }]);
  });

  it("accepts a new code after the previous one ran out of attempts", async () => {
    const { email } = await requestCode();
    await verifyConcurrently(email, WRONG_CODE, 5);

    const { code } = await requestCode(email);

    await expect(verifyCode(email, code)).resolves.toHaveProperty("token");
  });
});
