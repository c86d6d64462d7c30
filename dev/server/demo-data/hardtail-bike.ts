import { ROUTES } from "./routes";
import type { DemoBike } from "./types";

export const HARDTAIL_BIKE: DemoBike = {
  name: "Hardtail",
  make: "Nukeproof",
  model: "Scout",
  year: 2021,
  wheelSize: "27.5″",
  addedDaysAgo: 140,
  components: [
    {
      kind: "fork",
      brand: "RockShox",
      model: "Pike",
      damper: "Charger 2.1 RC2",
      travelMm: 140,
      springType: "air",
    },
    { kind: "brakes", brand: "Shimano", model: "SLX", lastServiceDaysAgo: 377 },
  ],
  events: [
    { daysAgo: 139, kind: "ride", route: ROUTES.river, feel: 4 },
    { daysAgo: 112, kind: "ride", route: ROUTES.forest, feel: 4 },
    {
      daysAgo: 84,
      kind: "ride",
      route: ROUTES.forest,
      feel: 3,
      notes: "Clunked through the travel twice.",
    },
    {
      daysAgo: 64,
      kind: "tune",
      symptom: "Bottoming out",
      end: "fork",
      replies: ["None of these", "About right", "All of it"],
    },
    { daysAgo: 63, kind: "ride", route: ROUTES.forest, feel: 5, outcome: "better" },
    { daysAgo: 47, kind: "ride", route: ROUTES.river, feel: 4 },
    {
      daysAgo: 40,
      kind: "service",
      componentKind: "fork",
      task: "Lower leg service",
      work: "Bath oil and wiper seals.",
      by: "shop",
      cost: 70,
    },
    {
      daysAgo: 33,
      kind: "ride",
      route: ROUTES.forest,
      feel: 5,
      notes: "So smooth after the service.",
    },
    { daysAgo: 18, kind: "ride", route: ROUTES.river, feel: 4 },
    { daysAgo: 4, kind: "ride", route: ROUTES.forest, feel: 4 },
  ],
};
