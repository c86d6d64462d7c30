import { expect, it } from "vitest";

import { loadStravaConfig } from "./config.ts";

const ENVIRONMENT = {
  STRAVA_CLIENT_ID: "1",
  STRAVA_CLIENT_SECRET: "secret",
  STRAVA_WEBHOOK_TOKEN: "0123456789abcdef",
};

it("returns null when no variable is set", () => {
  expect(loadStravaConfig({})).toBeNull();
});

it("names a missing variable", () => {
  expect(() => loadStravaConfig({ ...ENVIRONMENT, STRAVA_CLIENT_SECRET: "" })).toThrow(
    "STRAVA_CLIENT_SECRET",
  );
});

it("reads the API URL separately from the OAuth URL", () => {
  const config = loadStravaConfig({ ...ENVIRONMENT, STRAVA_API_URL: "https://api.example.com/" });

  expect(config).toMatchObject({
    apiUrl: "https://api.example.com",
    authorizeUrl: "https://www.strava.com/oauth/mobile/authorize",
  });
});
