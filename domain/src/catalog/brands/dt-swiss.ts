import type { CatalogBrand } from "../types.ts";

export const DT_SWISS: CatalogBrand = {
  name: "DT Swiss",
  aliases: ["DT"],
  models: [
    {
      name: "F 535 ONE",
      aliases: ["F 535"],
      kind: "fork",
      years: [2019, null],
      travelsMm: [130, 140, 150, 160],
      damperIds: ["Plushport (F 535 ONE)"],
      springTypes: ["air"],
      sourceType: "review",
      sources: [
        "https://mtb-mag.com/test-forcella-dt-swiss-f535-one",
        "http://www.pressreader.com/australia/mountain-biking-uk/20181004/282617443673087",
      ],
    },
    {
      name: "R 535 ONE",
      aliases: ["R 535"],
      kind: "shock",
      years: [2019, null],
      damperIds: ["R 535 ONE"],
      springTypes: ["air"],
      sourceType: "manufacturer",
      sources: [
        "https://manualslib.es/manual/645129/Dt-Swiss-R-535-One.html?page=18",
        "https://manualslib.com/manual/1637220/Dt-Swiss-R-535-One.html",
      ],
    },
  ],
  dampers: [
    {
      id: "Plushport (F 535 ONE)",
      name: "Plushport",
      kind: "fork",
      years: [2019, null],
      adjusters: [
        {
          name: "LSC",
          role: "lsc",
          count: 11,
          initialValue: 11,
          location: "Dial, top of the right leg. Use a T10 Torx key.",
        },
        {
          name: "Rebound",
          role: "lsr",
          location: "Dial, bottom of the right leg. Use a T10 Torx key.",
        },
        {
          name: "Compression lever",
          role: "climbSwitch",
          positions: ["Open", "Drive", "Lock"],
          location: "Lever, top of the right leg.",
        },
      ],
      behavior: [
        "Compression damping starts only after 30 % of the travel.",
        "DT Swiss recommends LSC fully open.",
        "The axle lever holds the T10 key.",
      ],
      sourceType: "review",
      sources: [
        "https://mtb-mag.com/test-forcella-dt-swiss-f535-one",
        "http://www.pressreader.com/australia/mountain-biking-uk/20181004/282617443673087",
        "https://www.4actionsport.it/dt-swiss-f-535-one-test-forcella-mtb/",
      ],
    },
    {
      id: "R 535 ONE",
      name: "R 535 ONE",
      kind: "shock",
      years: [2019, null],
      adjusters: [
        { name: "Compression", role: "lsc", positions: ["Open", "Drive", "Lock"] },
        { name: "Rebound", role: "lsr", count: 40, isEstimate: true, location: "Red dial." },
      ],
      behavior: ["Lock opens by itself on a hard hit."],
      sourceType: "manufacturer",
      sources: ["https://manualslib.es/manual/645129/Dt-Swiss-R-535-One.html?page=18"],
    },
  ],
  pressureCharts: [],
  dampingCharts: [],
};
