import type { AppDependencies } from "../dependencies.ts";
import type { Router } from "../http/router.ts";

export function addOAuthRoutes(router: Router, dependencies: AppDependencies): void {}
