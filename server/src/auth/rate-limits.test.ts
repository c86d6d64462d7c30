import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { startTestServer, type TestServer } from "@/test/server/test-server";

import { consumeRateLimit, HOURLY_RATE_LIMITS } from "../http/rate-limits.ts";

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ trustedProxyCount: 1 });
});
afterAll(() => server.close());

async function fetchStatus(path: string, forwardedFor: string, body: object): Promise<number> {
  const response = await fetch(server.url + path, {
    method: "POST",
    headers: { "X-Forwarded-For": forwardedFor },
    body: JSON.stringify(body),
  });
  return response.status;
}

it("admits 10 of 15 concurrent code requests for one address from different clients", async () => {
  const email = `${randomUUID()}@example.com`;

  const statuses = await Promise.all(
    Array.from({ length: 15 }, (_, index) =>
      fetchStatus("/auth/code", `192.0.2.${index}`, {
        email: index % 2 === 0 ? email : email.toUpperCase(),
      }),
    ),
  );

  expect(statuses.filter((status) => status === 200)).toHaveLength(10);
  expect(statuses.filter((status) => status === 429)).toHaveLength(5);
});

describe("a client at signInPerClient", () => {
  const LIMITED_ADDRESS = "198.51.100.1";
  const OTHER_ADDRESS = "198.51.100.2";
  const email = "rider@example.com";

  beforeAll(() =>
    Promise.all(
      Array.from({ length: HOURLY_RATE_LIMITS.signInPerClient }, () =>
        consumeRateLimit(server.dependencies, "signInPerClient", LIMITED_ADDRESS),
      ),
    ),
  );

  it.each([
    ["/auth/code", { email }],
    ["/auth/verify", { email, code: "123456" }],
    ["/auth/oauth", { code: "code", codeVerifier: "verifier" }],
  ])("gets 429 from %s", async (path, body) => {
    expect(await fetchStatus(path, LIMITED_ADDRESS, body)).toBe(429);
  });

  it("gets 429 when it prepends another address to X-Forwarded-For", async () => {
    expect(await fetchStatus("/auth/code", `${OTHER_ADDRESS}, ${LIMITED_ADDRESS}`, { email })).toBe(
      429,
    );
  });

  it("does not limit another client", async () => {
    expect(await fetchStatus("/auth/code", OTHER_ADDRESS, { email })).toBe(200);
  });
});
