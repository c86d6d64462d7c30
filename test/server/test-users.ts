import type { Endpoint, SignInResponse } from "@detent/domain/api";
import type { BikeRecords, User } from "@detent/domain/records";

export interface TestUserOptions {
  /** Without an email, the user gets a unique one. */
  user?: Partial<Omit<User, "id">>;
  bikes?: BikeRecords[];
}

/** Creates a user with records and a session. Only the test server has this route. */
export const createTestUserEndpoint: Endpoint<TestUserOptions, SignInResponse> = {
  method: "POST",
  path: "/test/users",
};

export const SUBSCRIBER_FIELDS = {
  isSubscriber: true,
  subscriptionExpiresAt: "2999-01-01T00:00:00.000Z",
  subscriptionStore: "appStore",
} satisfies Partial<User>;
