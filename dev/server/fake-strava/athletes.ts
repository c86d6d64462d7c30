import { getUnixTime } from "date-fns";

import { buildSampleActivities } from "./activities";
import type { FakeAthlete } from "./endpoints";

type TokenKind = "code" | "access" | "refresh";

/** The accounts of the fake. A token has the form kind.athleteId.version. */
export class FakeAthletes {
  private readonly athletesById = new Map<string, FakeAthlete>();

  /** An unknown id creates an athlete with sample activities. */
  getAthlete(id: string, tokenVersion = 0): FakeAthlete {
    const athlete = this.athletesById.get(id) ?? {
      id,
      activities: buildSampleActivities(new Date()),
      isAuthorized: true,
      tokenVersion,
      tokenLifetimeSec: 6 * 3600,
      isAccessTokenExpired: false,
      failure: null,
    };
    this.athletesById.set(id, athlete);
    return athlete;
  }

  /** A token from before a restart of the server creates its athlete again, so it stays valid. */
  findTokenOwner(token: unknown, expectedKind: TokenKind): FakeAthlete | undefined {
    const [kind, id, version] = String(token).split(".");
    if (kind !== expectedKind || id === undefined) return undefined;
    const athlete = this.getAthlete(id, Number(version));
    return athlete.isAuthorized && athlete.tokenVersion === Number(version) ? athlete : undefined;
  }
}

export function formatToken(kind: TokenKind, { id, tokenVersion }: FakeAthlete): string {
  return [kind, id, tokenVersion].join(".");
}

/** Invalidates the athlete's earlier code and tokens. */
export function issueTokens(athlete: FakeAthlete) {
  athlete.tokenVersion += 1;
  athlete.isAccessTokenExpired = false;
  return {
    token_type: "Bearer",
    access_token: formatToken("access", athlete),
    refresh_token: formatToken("refresh", athlete),
    expires_at: getUnixTime(new Date()) + athlete.tokenLifetimeSec,
  };
}
