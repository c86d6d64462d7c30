import { deleteAccountEndpoint } from "@detent/domain/api";

import type { AppDependencies } from "../dependencies.ts";
import { emptyBodySchema, type Router } from "../http/router.ts";
import { deleteAccount } from "./delete-account.ts";

export function addAccountRoutes(router: Router, dependencies: AppDependencies): void {
  router.addUserEndpoint(deleteAccountEndpoint, emptyBodySchema, async ({ userId }) => {
    await deleteAccount(dependencies, userId);
    return {};
  });
}
