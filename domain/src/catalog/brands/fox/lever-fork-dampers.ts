import type { CatalogDamper } from "../../types.ts";

export const LEVER_FORK_DAMPERS: CatalogDamper[] = [
  {
    id: "GRIP",
    name: "GRIP",
    kind: "fork",
    years: [2017, null],
    adjusters: [
      {
        name: "Compression",
        role: "lsc",
        positions: ["Open", "¼ closed", "Medium", "¾ closed", "Firm"],
        location: "Blue lever, top of the right leg.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 13,
        isEstimate: true,
        location: "Red dial, bottom of the right leg.",
      },
    ],
    behavior: [
      "The lever can rest anywhere between its marks.",
      "Unverified: Firm is for climbing only.",
    ],
    sourceType: "transcribed",
    sources: [
      "https://github.com/SmoothOp95/trail-brew/blob/161fe97cd0288925777a126ec525932ad304cd15/src/mtb/data/raw/dampers.json",
      "https://tech.ridefox.com/bike/owners-manuals/2930/fork--2024-36mm-or-38mm",
      "https://tech.ridefox.com/bike/owners-manuals/2837/bomber-z1-or-dj",
    ],
  },
  {
    id: "GRIP Sweep (Rhythm)",
    name: "GRIP Sweep",
    aliases: ["Rhythm"],
    kind: "fork",
    years: [2017, null],
    adjusters: [
      {
        name: "Compression",
        role: "lsc",
        positions: ["Open", "¼ closed", "½ closed", "¾ closed", "Firm"],
        location: "Lever, top of the right leg.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 13,
        isEstimate: true,
        location: "Red dial, bottom of the right leg.",
      },
    ],
    behavior: ["The lever turns freely, without clicks."],
    sourceType: "transcribed",
    sources: [
      "https://github.com/SmoothOp95/trail-brew/blob/161fe97cd0288925777a126ec525932ad304cd15/src/mtb/data/raw/dampers.json",
      "https://tech.ridefox.com/bike/owners-manuals/2931/fork--2024-32mm-or-32mm-tc-or-34mm-or-34mm-awl",
      "https://tech.ridefox.com/bike/owners-manuals/2837/bomber-z1-or-dj",
    ],
  },
  {
    id: "FIT4",
    name: "FIT4",
    kind: "fork",
    years: [2016, 2024],
    adjusters: [
      {
        name: "LSC",
        role: "lsc",
        count: 21,
        isEstimate: true,
        location: "Black dial, centre of the compression lever.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 12,
        isEstimate: true,
        location: "Red dial, bottom of the right leg.",
      },
      {
        name: "Compression lever",
        role: "climbSwitch",
        positions: ["Open", "Medium", "Firm"],
        location: "Blue lever, top of the right leg.",
      },
    ],
    behavior: [
      "LSC has no effect unless the lever is at Open.",
      "From 2020 compression is lighter at the start of the stroke.",
      "Unverified: LSC is missing from some Performance and remote forks.",
    ],
    sourceType: "review",
    sources: [
      "https://www.vitalmtb.com/features/First-Ride-FOXs-Updated-2017-FIT4-Damping-Tune,1383",
      "https://twentynineinches-de.com/2015/05/22/fox-news-2016-garda-festival-teil-iii",
      "https://www.pinkbike.com/news/fox-announces-new-fit-fork-dampers-and-a-roller-bearing-kit-for-shocks.html",
      "https://github.com/SmoothOp95/trail-brew/blob/161fe97cd0288925777a126ec525932ad304cd15/src/mtb/data/raw/dampers.json",
      "https://tech.ridefox.com/bike/owners-manuals/2930/fork--2024-36mm-or-38mm",
    ],
  },
  {
    id: "GRIP SL",
    name: "GRIP SL",
    kind: "fork",
    years: [2025, null],
    adjusters: [
      {
        name: "Compression",
        role: "lsc",
        positions: ["Open", "Medium", "Firm"],
        location: "Blue lever, top of the right leg.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 13,
        isEstimate: true,
        location: "Red dial, bottom of the right leg.",
      },
    ],
    behavior: ["Unverified: The lever is the only compression control."],
    sourceType: "review",
    sources: [
      "http://m.angelobike.org/first-look-the-new-fox-32-step-cast-and-sl-damper.html",
      "https://flowmountainbike.com/tests/2025-fox-32-step-cast-review/",
      "https://tech.ridefox.com/bike/owners-manuals/3104/fork--2026-32mm--or-34mm-",
    ],
  },
];
