import type { CatalogDamper } from "../../types.ts";

export const DAMPERS: CatalogDamper[] = [
  {
    id: "R2C2 PCS",
    name: "R2C2 PCS",
    aliases: ["R2C2"],
    kind: "fork",
    years: [2017, null],
    adjusters: [
      { name: "LSC", role: "lsc", location: "Dial, top of the right leg." },
      { name: "HSC", role: "hsc", location: "Dial, top of the right leg." },
      { name: "LSR", role: "lsr", location: "Dial, bottom of the right leg." },
      { name: "HSR", role: "hsr", location: "Dial, bottom of the right leg." },
    ],
    behavior: [
      "Damping is heavy: one review opened every dial fully and doubted that it suits riders below 75 kg.",
    ],
    sourceType: "review",
    sources: [
      "https://www.pressreader.com/australia/mountain-biking-uk/20201124/283545158208203",
      "https://www.pressreader.com/australia/mountain-biking-uk/20211222/283785677173936",
      "https://www.wideopenmountainbike.com/2020/08/tested-petes-sr-suntour-durolux-36-eq-suspension-fork-test",
    ],
  },
  {
    id: "RC2 PCS",
    name: "RC2 PCS",
    aliases: ["RC2"],
    kind: "fork",
    years: [2017, null],
    adjusters: [
      { name: "LSC", role: "lsc", location: "Dial, top of the right leg." },
      { name: "HSC", role: "hsc", location: "Dial, top of the right leg." },
      { name: "Rebound", role: "lsr", location: "Dial, bottom of the right leg." },
    ],
    behavior: [],
    sourceType: "review",
    sources: [
      "https://www.wideopenmountainbike.com/2020/08/tested-petes-sr-suntour-durolux-36-eq-suspension-fork-test",
    ],
  },
  {
    id: "RC+",
    name: "RC+",
    kind: "fork",
    years: [2025, null],
    adjusters: [
      { name: "LSC", role: "lsc", location: "Dial, top of the right leg." },
      { name: "Rebound", role: "lsr", location: "Dial, bottom of the right leg." },
    ],
    behavior: ["Changing high-speed compression takes a new shim stack."],
    sourceType: "review",
    sources: [
      "https://anguriabike.com/sr-suntour-durolux-38-si-estende-con-nuovo-telaio-e-ammortizzatore/",
    ],
  },
  {
    id: "LO-R",
    name: "LO-R",
    aliases: ["RL-R", "RLR"],
    kind: "fork",
    adjusters: [
      { name: "Rebound", role: "lsr", unit: "turns", location: "Dial, bottom of the right leg." },
      {
        name: "Lockout",
        role: "climbSwitch",
        positions: ["Open", "Lock"],
        isEstimate: true,
        location: "Lever, top of the right leg.",
      },
    ],
    behavior: ["Unverified: The RL-R is the same damper with a remote."],
    sourceType: "unsourced",
    sources: [],
  },
  {
    id: "LO",
    name: "LO",
    aliases: ["HLO", "RL"],
    kind: "fork",
    adjusters: [
      {
        name: "Lockout",
        role: "climbSwitch",
        positions: ["Open", "Lock"],
        isEstimate: true,
        location: "Lever, top of the right leg.",
      },
    ],
    behavior: ["Unverified: It has no rebound dial."],
    sourceType: "unsourced",
    sources: [],
  },
];
