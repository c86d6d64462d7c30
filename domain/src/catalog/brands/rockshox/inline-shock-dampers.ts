import type { CatalogDamper } from "../../types.ts";

export const INLINE_SHOCK_DAMPERS: CatalogDamper[] = [
  {
    id: "RT",
    name: "RT",
    aliases: ["Deluxe Select+", "Super Deluxe Select+", "Super Deluxe Coil RT", "Monarch RT", "RL"],
    kind: "shock",
    years: [2017, null],
    adjusters: [
      { name: "Rebound", role: "lsr", location: "Red dial." },
      {
        name: "Threshold",
        role: "climbSwitch",
        positions: ["Open", "Threshold"],
        location: "Blue lever.",
      },
    ],
    behavior: ["Unverified: From 2023 a Select+ may have LSC too."],
    sourceType: "review",
    sources: [
      "https://mtb-mag.com/tested-rockshox-super-deluxe-coil-rt-remote",
      "https://trailhead.rockshox.com/en/product/28T33952674/tuning/guide",
    ],
  },
  {
    id: "R",
    name: "R",
    aliases: ["Deluxe Select", "Super Deluxe Select", "Monarch R"],
    kind: "shock",
    years: [2017, null],
    adjusters: [{ name: "Rebound", role: "lsr", location: "Red dial." }],
    behavior: ["Unverified: Compression is fixed."],
    sourceType: "unsourced",
    sources: [],
  },
  {
    id: "Deluxe Ultimate RCT",
    name: "RCT",
    aliases: ["Deluxe Ultimate RCT", "Super Deluxe ThruShaft"],
    kind: "shock",
    years: [2020, null],
    adjusters: [
      { name: "LSC", role: "lsc", count: 2, direction: "from center", location: "Blue dial." },
      { name: "Rebound", role: "lsr", location: "Red dial." },
      { name: "Threshold", role: "climbSwitch", positions: ["Open", "Lock"] },
    ],
    behavior: ["The three LSC settings are separate from the climbing lever."],
    sourceType: "review",
    sources: [
      "https://www.pinkbike.com/u/mikekazimer/blog/field-test-trek-slash-ready-to-race.html",
      "https://trailhead.rockshox.com/en/product/28T33952674/tuning/guide",
    ],
  },
  {
    id: "RT3",
    name: "RT3",
    aliases: ["Monarch RT3", "Deluxe RT3"],
    kind: "shock",
    years: [2011, null],
    adjusters: [
      {
        name: "Compression",
        role: "lsc",
        positions: ["Open", "Pedal", "Lock"],
        location: "Blue lever.",
      },
      { name: "Rebound", role: "lsr", count: 10, isEstimate: true, location: "Red dial." },
    ],
    behavior: ["High-speed rebound is fixed."],
    sourceType: "review",
    sources: [
      "http://all-mountain-next.blogspot.com/2011/10/review-rock-shox-monarch-rt3-2011-2012.html?showComment=1319605892891",
      "https://trailhead.rockshox.com/en/product/28T33952674/tuning/guide",
    ],
  },
  {
    id: "SIDLuxe RL",
    name: "SIDLuxe RL",
    aliases: ["SIDLuxe", "SIDLuxe 2P", "RL"],
    kind: "shock",
    years: [2021, null],
    adjusters: [
      { name: "Rebound", role: "lsr", count: 10, isEstimate: true, location: "Use a hex key." },
      { name: "Lockout", role: "climbSwitch", positions: ["Open", "Lock"], isEstimate: true },
    ],
    behavior: ["Unverified: From 2024 the 3P has a Pedal position too."],
    sourceType: "review",
    sources: [
      "https://www.pianetamountainbike.it/tecnica/25741-forcelle-e-accessori/60322-rockshox-sid-2021",
      "https://www.pressreader.com/australia/mountain-biking-uk/20210608/283248805852132",
      "https://trailhead.rockshox.com/en/product/28T33952674/tuning/guide",
    ],
  },
];
