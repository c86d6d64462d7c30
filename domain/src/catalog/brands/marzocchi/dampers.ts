import type { CatalogDamper } from "../../types.ts";

export const DAMPERS: CatalogDamper[] = [
  {
    id: "GRIP Sweep",
    name: "GRIP Sweep",
    aliases: ["GRIP"],
    kind: "fork",
    years: [2019, null],
    adjusters: [
      {
        name: "Compression",
        role: "lsc",
        positions: ["Open", "¼ closed", "½ closed", "¾ closed", "Firm"],
        location: "Gold lever, top of the right leg.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 13,
        isEstimate: true,
        location: "Red dial, bottom of the right leg.",
      },
    ],
    behavior: ["The lever turns freely, without clicks.", "Fully clockwise locks the fork."],
    sourceType: "review",
    sources: [
      "http://www.pressreader.com/australia/mountain-biking-uk/20180712/283261688594462",
      "https://mtb-mag.com/?p=228240",
      "https://tech.ridefox.com/bike/owners-manuals/2837/bomber-z1-or-dj",
    ],
  },
  {
    id: "RAIL",
    name: "RAIL",
    kind: "fork",
    years: [2020, null],
    adjusters: [
      {
        name: "Compression",
        role: "lsc",
        positions: ["Open", "¼ closed", "½ closed", "¾ closed", "Firm"],
        isEstimate: true,
        location: "Gold lever, top of the right leg.",
      },
      {
        name: "Rebound",
        role: "lsr",
        count: 13,
        isEstimate: true,
        location: "Red dial, bottom of the right leg.",
      },
    ],
    behavior: ["Unverified: Firm is for climbing only."],
    sourceType: "review",
    sources: [
      "https://www.pressreader.com/south-africa/bicycling-south-africa/20200501/282364041819322",
      "https://tech.ridefox.com/bike/owners-manuals/2838/bomber-z2",
    ],
  },
  {
    id: "Bomber CR",
    name: "Bomber CR",
    kind: "shock",
    years: [2019, null],
    adjusters: [
      { name: "LSC", role: "lsc", location: "Dial on the reservoir." },
      { name: "Rebound", role: "lsr", location: "Red dial on the shaft-end eyelet." },
    ],
    behavior: ["High-speed damping is fixed, and there is no climbing mode."],
    sourceType: "review",
    sources: ["http://off.whip.live/bike/bike-magazine-first-ride-marzocchi-bomber-cr"],
  },
  {
    id: "Bomber Air",
    name: "Bomber Air",
    kind: "shock",
    years: [2022, null],
    adjusters: [
      {
        name: "Compression",
        role: "lsc",
        positions: ["Open", "¼ closed", "½ closed", "¾ closed", "Firm"],
        location: "Lever on the reservoir.",
      },
      { name: "Rebound", role: "lsr", count: 10, isEstimate: true, location: "Red dial." },
    ],
    behavior: ["Compression turns freely through half a revolution."],
    sourceType: "review",
    sources: [
      "https://fullattack.cc/le-marzocchi-bomber-air-joue-la-carte-freeride-sans-prise-de-tete/",
      "https://tech.ridefox.com/bike/owners-manuals/2841/bomber-air",
    ],
  },
];
