import type { ComponentKind } from "../records/index.ts";

export interface PresetRow {
  task: string;
  hours?: number;
  days?: number;
  /** The page that gives every interval of the row. A row without one is shown as "typical". */
  source?: string;
  /** When to replace the wearing item, in the user's words. */
  wearLimit?: string;
}

interface PresetGroup {
  /** Tested against the search key of brand, model and damper: "rockshoxpikecharger3". */
  pattern?: RegExp;
  minYear?: number;
  rows: PresetRow[];
}

const SOURCES = {
  cyclinic:
    "https://cyclinicau.myshopify.com/blogs/suspension/the-service-interval-and-what-it-means",
  vividReview: "https://it.aoke-kepu.com/blog/rockshox-vivid-air-shock-launches-with-position",
  lynnwood: "https://lynnwoodcyclery.co.za/blogs/news/why-your-dropper-seatpost-needs-regular-tlc",
  bontragerManual:
    "https://manuzoid.com/manuals/orklw-Bontrager%20Line%20and%20Line%20Elite%20dropper%20post%20User%20manual",
  cxMagazine:
    "https://cxmagazine.com/disc-brake-bleeding-mechanical-monday-gravel-bike-cyclocross-magazine",
  crossCountrySports: "https://crosscountrysports.com/yearly-bike-maintenance",
};

export const AIR_CAN_TASK = "Air can service";
export const CHAIN_LUBE_TASK = "Clean and lube chain";

const LOWER_LEG = { task: "Lower leg service", hours: 50 };
const AIR_CAN = { task: AIR_CAN_TASK, hours: 50 };
const FULL_SERVICE = { task: "Full service", hours: 100, days: 365 };
const FULL_SERVICE_125_H = { ...FULL_SERVICE, hours: 125 };
const DAMPER_100_H = { task: "Damper and spring service", hours: 100 };
const DAMPER_200_H = { ...DAMPER_100_H, hours: 200 };
const ROCKSHOX_LOWER_LEG = { ...LOWER_LEG, source: SOURCES.cyclinic };

const FORK_GROUPS: PresetGroup[] = [
  { pattern: /^fox/, rows: [LOWER_LEG, { ...FULL_SERVICE_125_H, source: SOURCES.cyclinic }] },
  { pattern: /^marzocchi/, rows: [LOWER_LEG, FULL_SERVICE_125_H] },
  { pattern: /^rockshox.*(motioncontrol|turnkey)/, rows: [ROCKSHOX_LOWER_LEG, DAMPER_100_H] },
  { pattern: /^rockshox/, rows: [ROCKSHOX_LOWER_LEG, DAMPER_200_H] },
  { pattern: /^(manitou|dtswiss)/, rows: [LOWER_LEG, { ...DAMPER_200_H, days: 365 }] },
  { pattern: /^(dvo|(sr)?suntour)/, rows: [LOWER_LEG, { ...DAMPER_100_H, days: 365 }] },
  { rows: [LOWER_LEG, FULL_SERVICE] },
];

const SHOCK_GROUPS: PresetGroup[] = [
  { pattern: /^(fox|marzocchi)/, rows: [AIR_CAN, FULL_SERVICE_125_H] },
  {
    pattern: /^rockshox.*vivid/,
    minYear: 2024,
    rows: [{ ...AIR_CAN, hours: 100, source: SOURCES.vividReview }, DAMPER_200_H],
  },
  {
    pattern: /^rockshox.*superdeluxe/,
    rows: [{ ...AIR_CAN, source: SOURCES.vividReview }, DAMPER_200_H],
  },
  { pattern: /^rockshox.*monarch/, rows: [AIR_CAN, DAMPER_100_H] },
  { pattern: /^rockshox/, rows: [AIR_CAN, DAMPER_200_H] },
  { pattern: /^(manitou|dtswiss)/, rows: [AIR_CAN, { ...DAMPER_200_H, days: 365 }] },
  { pattern: /^dvo/, rows: [AIR_CAN, { ...DAMPER_100_H, days: 365 }] },
  { pattern: /^push/, rows: [{ task: FULL_SERVICE.task, days: 365 }] },
  { rows: [AIR_CAN, FULL_SERVICE] },
];

const GREASE = { task: "Clean and grease", hours: 50 };
const REBUILD = { task: "Full rebuild" };
const REVERB_ROWS = [GREASE, { task: "Dropper service", hours: 200, source: SOURCES.lynnwood }];

const DROPPER_GROUPS: PresetGroup[] = [
  { pattern: /^fox|transfer/, minYear: 2025, rows: [{ task: FULL_SERVICE.task, hours: 300 }] },
  { pattern: /^fox|transfer/, rows: [FULL_SERVICE_125_H] },
  { pattern: /reverb.*b1/, rows: [...REVERB_ROWS, { ...REBUILD, hours: 400 }] },
  { pattern: /reverb.*(c1|axs)/, rows: [...REVERB_ROWS, { ...REBUILD, hours: 600 }] },
  { pattern: /reverb/, rows: REVERB_ROWS },
  {
    pattern: /^oneup.*v3/,
    rows: [
      { ...GREASE, hours: 120 },
      { ...REBUILD, hours: 350 },
    ],
  },
  { pattern: /^oneup/, rows: [GREASE, { ...REBUILD, hours: 250 }] },
  { pattern: /^bikeyoke/, rows: [{ task: "Lower tube service", hours: 100, days: 365 }] },
  {
    pattern: /^bontrager.*line/,
    rows: [
      { task: GREASE.task, days: 182, source: SOURCES.bontragerManual },
      { ...REBUILD, days: 365, source: SOURCES.bontragerManual },
    ],
  },
  { rows: [GREASE, { task: "Dropper service", days: 182, source: SOURCES.lynnwood }] },
];

const BLEED = { task: "Bleed", days: 365 };
const PAD_CHECK = { task: "Check pads and rotors", hours: 25 };
const SRAM_PAD_CHECK = {
  ...PAD_CHECK,
  wearLimit:
    "Pads are typically worn out at 3 mm with the backing plate, and rotors at 1.55 mm (1.7 mm for 2 mm rotors).",
};
// Limits: https://codingwithfun.com/faq/when-to-replace-or-replace-a-shimano-brake-pad
const SHIMANO_PAD_CHECK = {
  ...PAD_CHECK,
  wearLimit: "Replace pads at 0.5 mm of pad material, and rotors at 1.5 mm.",
};

const BRAKE_GROUPS: PresetGroup[] = [
  { pattern: /^sram.*db8/, rows: [{ ...BLEED, days: 730 }, SRAM_PAD_CHECK] },
  { pattern: /^sram/, rows: [{ ...BLEED, source: SOURCES.cxMagazine }, SRAM_PAD_CHECK] },
  { pattern: /^shimano/, rows: [{ ...BLEED, source: SOURCES.cxMagazine }, SHIMANO_PAD_CHECK] },
  { rows: [BLEED, PAD_CHECK] },
];

const CHAIN_LUBE = { task: CHAIN_LUBE_TASK, days: 7, source: SOURCES.crossCountrySports };
const CHAIN_CHECK = { task: "Check chain wear", days: 14, source: SOURCES.crossCountrySports };

// Limits: https://waxtrack.app/learn/when-to-replace-a-chain
const DRIVETRAIN_GROUPS: PresetGroup[] = [
  {
    pattern: /eagle|flattop/,
    rows: [
      {
        ...CHAIN_CHECK,
        wearLimit: "Eagle and Flattop chains are typically replaced at 0.8% wear.",
      },
      CHAIN_LUBE,
    ],
  },
  {
    rows: [
      { ...CHAIN_CHECK, wearLimit: "Replace the chain at 0.5% wear, or 0.75% up to 10-speed." },
      CHAIN_LUBE,
    ],
  },
];

/** The first group that matches a component applies. The last group of each kind matches all. */
export const PRESET_GROUPS: Record<ComponentKind, PresetGroup[]> = {
  fork: FORK_GROUPS,
  shock: SHOCK_GROUPS,
  dropper: DROPPER_GROUPS,
  brakes: BRAKE_GROUPS,
  drivetrain: DRIVETRAIN_GROUPS,
};
