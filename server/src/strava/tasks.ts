import type { TaskList } from "graphile-worker";

import type { AppDependencies } from "../dependencies.ts";

export const STRAVA_CRONTAB = "";

export function createStravaTasks(dependencies: AppDependencies): TaskList {
  return {};
}
