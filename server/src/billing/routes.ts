import type { AppDependencies } from "../dependencies.ts";
import type { Router } from "../http/router.ts";

export function addBillingRoutes(router: Router, dependencies: AppDependencies): void {}
