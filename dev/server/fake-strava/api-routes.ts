import { getUnixTime } from "date-fns";
import { Hono, type Context } from "hono";

import { GEAR_NAMES } from "./activities";
import type { FakeAthletes } from "./athletes";
import type { FakeAthlete } from "./endpoints";
import { createFault, throwConfiguredFailure } from "./responses";

const MAX_PAGE_SIZE = 200;

export function createApiRoutes(athletes: FakeAthletes): Hono {
  const app = new Hono();

  function authenticateAthlete(context: Context): FakeAthlete {
    const token = context.req.header("authorization")?.replace(/^Bearer /, "");
    const athlete = athletes.findTokenOwner(token, "access");
    if (!athlete || athlete.isAccessTokenExpired) throw createFault(401, "Athlete");
    throwConfiguredFailure(athlete, context);
    return athlete;
  }

  app.get("/athlete/activities", (context) => {
    const { after = "0", page = "1", per_page: requestedSize = "30" } = context.req.query();
    const pageSize = Math.min(Number(requestedSize), MAX_PAGE_SIZE);
    const activities = authenticateAthlete(context)
      .activities.filter((activity) => getUnixTime(activity.start_date) > Number(after))
      .sort((left, right) => left.start_date.localeCompare(right.start_date));
    return context.json(activities.slice((Number(page) - 1) * pageSize, Number(page) * pageSize));
  });

  app.get("/activities/:id", (context) => {
    const { activities } = authenticateAthlete(context);
    const activity = activities.find(({ id }) => String(id) === context.req.param("id"));
    if (!activity) throw createFault(404, "Activity");
    return context.json(activity);
  });

  app.get("/gear/:id", (context) => {
    authenticateAthlete(context);
    const id = context.req.param("id");
    if (!GEAR_NAMES[id]) throw createFault(404, "Gear");
    return context.json({ id, name: GEAR_NAMES[id] });
  });
  return app;
}
