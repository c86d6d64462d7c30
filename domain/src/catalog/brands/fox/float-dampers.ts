import type { CatalogDamper } from "../../types.ts";

export const FLOAT_DAMPERS: CatalogDamper[] = [
  {
    id: "Float DPS",
    name: "Float DPS",
    aliases: ["DPS", "Float DPS EVOL"],
    kind: "shock",
    years: [2016, 2024],
    adjusters: [
      {
        name: "LSC",
        role: "lsc",
        positions: ["1", "2", "3"],
        excludedTrims: ["Performance"],
        location: "Black dial on the compression lever.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 14,
        isEstimate: true,
        location: "Red dial on the shock head.",
      },
      {
        name: "Compression lever",
        role: "climbSwitch",
        positions: ["Open", "Medium", "Firm"],
        location: "Blue lever on the shock head.",
      },
    ],
    behavior: [
      "LSC has no effect unless the lever is at Open.",
      "Unverified: The Performance version lacks LSC.",
      "Unverified: LSC runs from 1, softest, to 3.",
    ],
    sourceType: "review",
    sources: [
      "https://www.vitalmtb.com/product/guide/Rear-Shocks,35/FOX/Factory-Series-Float-DPS,15713",
    ],
  },
  {
    id: "Float (2024)",
    name: "Float",
    kind: "shock",
    years: [2024, null],
    adjusters: [
      {
        name: "LSC",
        role: "lsc",
        positions: ["1", "2", "3"],
        excludedTrims: ["Performance"],
        location: "Black dial on the compression lever.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 10,
        isEstimate: true,
        location: "Red dial on the shock head.",
      },
      {
        name: "Compression lever",
        role: "climbSwitch",
        positions: ["Open", "Firm"],
        location: "Blue lever on the shock head.",
      },
    ],
    behavior: [
      "LSC has no effect unless the lever is at Open.",
      "Unverified: The Performance version lacks LSC.",
      "LSC runs from 1, softest, to 3.",
    ],
    sourceType: "review",
    sources: [
      "https://www.pinkbike.com/news/review-fox-float-shock-2024.html",
      "http://angelobike.org/fox-announces-new-float-and-float-sl-shocks.html",
      "https://tech.ridefox.com/bike/owners-manuals/3099/shock--2026-float",
    ],
  },
  {
    id: "Float SL",
    name: "Float SL",
    kind: "shock",
    years: [2024, null],
    adjusters: [
      {
        name: "LSC",
        role: "lsc",
        positions: ["1", "2", "3"],
        excludedTrims: ["Performance"],
        location: "Black dial on the compression lever.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 10,
        isEstimate: true,
        location: "Red dial on the shock head.",
      },
      {
        name: "Compression lever",
        role: "climbSwitch",
        positions: ["Open", "Medium", "Firm"],
        location: "Blue lever on the shock head.",
      },
    ],
    behavior: [
      "LSC has no effect unless the lever is at Open.",
      "Unverified: The Performance version lacks LSC.",
    ],
    sourceType: "review",
    sources: [
      "http://angelobike.org/fox-announces-new-float-and-float-sl-shocks.html",
      "https://tech.ridefox.com/bike/owners-manuals/3098/shock--2026-float-sl-and-float-x",
    ],
  },
  {
    id: "Float X",
    name: "Float X",
    kind: "shock",
    years: [2022, null],
    adjusters: [
      {
        name: "LSC",
        role: "lsc",
        count: 11,
        excludedTrims: ["Performance"],
        location: "Blue dial on the reservoir.",
      },
      { name: "Rebound", role: "lsr", count: 11, isEstimate: true, location: "Red dial." },
      {
        name: "Climb switch",
        role: "climbSwitch",
        positions: ["Open", "Firm"],
        location: "Blue lever on the reservoir.",
      },
    ],
    behavior: [
      "The dial is numbered in clicks from closed: smaller is firmer or slower.",
      "The Performance version lacks LSC.",
      "For the same sag it takes 30 to 40 psi less than a DPX2.",
    ],
    sourceType: "review",
    sources: [
      "https://www.pinkbike.com/news/first-look-foxs-new-float-x-and-dhx-shocks-pond-beaver-2021.html",
      "https://www.scrapsofdarkness.com/2022-fox-float-x-blister-review/",
      "http://www.pressreader.com/australia/mountain-biking-uk/20220413/282686165740931",
    ],
  },
  {
    id: "Float DPX2",
    name: "Float DPX2",
    aliases: ["DPX2"],
    kind: "shock",
    years: [2018, 2021],
    adjusters: [
      {
        name: "LSC",
        role: "lsc",
        count: 10,
        excludedTrims: ["Performance"],
        location: "Dial, centre of the compression lever. Use a 3 mm hex key.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 14,
        location: "Red dial, opposite the compression lever.",
      },
      {
        name: "Compression lever",
        role: "climbSwitch",
        positions: ["Open", "Medium", "Firm"],
        location: "Blue lever on the reservoir.",
      },
    ],
    behavior: [
      "LSC has no effect unless the lever is at Open.",
      "Unverified: The Performance version lacks LSC.",
      "A twin-tube, so rebound changes leave compression alone.",
    ],
    sourceType: "review",
    sources: [
      "https://www.pinkbike.com/news/fox-float-dpx2-shock-first-look-2017.html",
      "https://www.pressreader.com/australia/australian-mountain-bike-9b16/20180601/284502934015315",
      "https://dirtragmag.com/articles/first-ride-fox-dpx2-twin-tube-air-shock-for-aggressive-trail-bikes",
    ],
  },
];
