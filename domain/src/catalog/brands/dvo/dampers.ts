import type { CatalogDamper } from "../../types.ts";

export const DAMPERS: CatalogDamper[] = [
  {
    id: "D1",
    name: "D1",
    kind: "fork",
    years: [2015, null],
    adjusters: [
      {
        name: "OTT",
        role: "other",
        count: 14,
        unit: "turns",
        direction: "from open",
        isEstimate: true,
        location: "Dial, bottom of the left leg. Use a 5 mm hex key.",
      },
      {
        name: "LSC",
        role: "lsc",
        positions: ["1", "2", "3", "4", "5", "6"],
        location: "Dial, top of the right leg.",
      },
      {
        name: "HSC",
        role: "hsc",
        count: 24,
        direction: "from open",
        isEstimate: true,
        location: "Dial, top of the right leg.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 22,
        isEstimate: true,
        location: "Dial, bottom of the right leg.",
      },
    ],
    behavior: [
      "OTT preloads the negative coil, which eases the start of the travel.",
      "Turn OTT clockwise as air pressure goes up.",
    ],
    sourceType: "review",
    sources: [
      "https://www.bikeandride.cz/2019/12/dvo-diamond-sc-d1-hratky-se-systemem-ott/",
      "https://mtb-mag.com/test-forcella-dvo-diamond/amp",
      "http://snowmassdemodays.com/news/2019/6/27/review-the-dvo-diamond",
      "https://www.breageeknews.fr/critique-fourche-enduro-dvo-onyx-sc-d1/",
    ],
  },
  {
    id: "Topaz T3",
    name: "Topaz T3",
    aliases: ["T3"],
    kind: "shock",
    years: [2016, null],
    adjusters: [
      { name: "Compression", role: "lsc", positions: ["Open", "Mid", "Firm"] },
      { name: "Rebound", role: "lsr", count: 9 },
    ],
    behavior: [
      "Positive spacers change the end of the stroke, and negative spacers the start.",
      "Unverified: The reservoir bladder is pumped separately, to between 170 and 200 psi.",
    ],
    sourceType: "review",
    sources: ["https://off.whip.live/bike/pinkbikecom-dvo-topaz-t3-air-shock-review-2017.html"],
  },
  {
    id: "Jade",
    name: "Jade",
    kind: "shock",
    years: [2015, null],
    adjusters: [
      { name: "LSC", role: "lsc" },
      { name: "HSC", role: "hsc" },
      { name: "Rebound", role: "lsr" },
    ],
    behavior: [
      "The reservoir is pressurised by a bladder.",
      "Unverified: Bladder pressure belongs between 170 and 200 psi.",
    ],
    sourceType: "manufacturer",
    sources: ["https://tech.dvosuspension.com/tuning/jade/bladder/"],
  },
  {
    id: "Jade X",
    name: "Jade X",
    kind: "shock",
    years: [2020, null],
    adjusters: [
      { name: "Compression", role: "lsc", positions: ["Open", "Mid", "Firm"], isEstimate: true },
      { name: "Rebound", role: "lsr" },
    ],
    behavior: ["Unverified: Bladder pressure belongs between 170 and 200 psi."],
    sourceType: "unsourced",
    sources: [],
  },
];
