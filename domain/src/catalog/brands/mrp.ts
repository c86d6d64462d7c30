import type { CatalogBrand } from "../types.ts";

export const MRP: CatalogBrand = {
  name: "MRP",
  aliases: [],
  models: [
    {
      name: "Ribbon Air",
      kind: "fork",
      years: [2017, null],
      travelsMm: [120, 125, 130, 135, 140, 145, 150, 155, 160, 165, 170],
      damperIds: ["Ribbon twin-tube"],
      springTypes: ["air"],
      secondChamber: "Negative chamber",
      sourceType: "review",
      sources: ["https://www.pinkbike.com/news/march-2017-good-month-or-bad-month.html"],
    },
    {
      name: "Ribbon Coil",
      kind: "fork",
      years: [2018, null],
      travelsMm: [140, 150, 160, 170],
      damperIds: ["Ribbon twin-tube"],
      springTypes: ["coil"],
      sourceType: "review",
      sources: ["https://mtb-mag.com/test-forcella-mrp-ribbon-coil-29/amp"],
    },
  ],
  dampers: [
    {
      id: "Ribbon twin-tube",
      name: "Ribbon twin-tube",
      kind: "fork",
      years: [2017, 2024],
      adjusters: [
        {
          name: "Ramp Control",
          role: "rampControl",
          count: 15,
          direction: "from open",
          isEstimate: true,
          location: "Orange dial, top of the left leg.",
        },
        {
          name: "LSC",
          role: "lsc",
          count: 7,
          direction: "from open",
          isEstimate: true,
          location: "Dial, top of the right leg.",
        },
        { name: "Rebound", role: "lsr", location: "Red dial, bottom of the right leg." },
      ],
      behavior: [
        "Ramp Control resists bottoming on big, fast hits and leaves sag alone.",
        "Unverified: The air fork's negative chamber has its own valve.",
      ],
      sourceType: "review",
      sources: [
        "https://mtb-mag.com/test-forcella-mrp-ribbon-coil-29/amp",
        "https://fullattack.cc/essai-cartouche-mrp-ramp-control/",
        "https://www.pinkbike.com/news/march-2017-good-month-or-bad-month.html",
      ],
    },
    {
      id: "Lift",
      name: "Lift",
      kind: "fork",
      years: [2024, null],
      adjusters: [
        { name: "Compression", role: "lsc" },
        { name: "Rebound", role: "lsr" },
      ],
      behavior: [
        "One of five tunes is ordered for the rider's weight.",
        "It is also sold as a cartridge for FOX and RockShox forks.",
      ],
      sourceType: "review",
      sources: ["https://shockcraft.co.nz/news/mrp-lift-1"],
    },
  ],
  pressureCharts: [],
  dampingCharts: [],
};
