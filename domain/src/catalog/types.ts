import type { Adjuster, AdjusterRole, Component, SuspensionKind } from "../records/index.ts";

export type SpringType = NonNullable<Component["springType"]>;

/** The FOX trim levels below Factory. */
export type Trim = "Performance" | "Performance Elite";

/** An inclusive range. A null `last` is open-ended. */
export type Interval = [first: number, last: number | null];

/** What the user has entered about a fork or shock. A `Component` satisfies it. */
export type ComponentDetails = Pick<Component, "kind" | "brand" | "model"> &
  Partial<Pick<Component, "year" | "damper" | "travelMm" | "springType">>;

interface Provenance {
  /** "transcribed" is a third party's copy of a manufacturer's figure; "unsourced" is model-recalled. */
  sourceType: "manufacturer" | "review" | "transcribed" | "unsourced";
  sources: string[];
}

export interface CatalogAdjuster {
  name: string;
  role: AdjusterRole;
  /** Clicks or turns from end to end. Absent when unknown. */
  count?: number;
  /** Defaults to clicks. */
  unit?: "turns";
  /** Defaults to "from closed". */
  direction?: Adjuster["direction"];
  /** The labels of a lever, most open first. Replaces count, unit and direction. */
  positions?: string[];
  /** The fully closed click is a climbing mode, and is left out of the range. */
  locksWhenClosed?: true;
  /** The trim levels that are built without this adjuster. */
  excludedTrims?: Trim[];
  /** A published starting value, in clicks from closed. */
  initialValue?: number;
  /** The range is recalled, disputed, or only the lower bound that a chart implies. */
  isEstimate?: true;
  location?: string;
}

export interface CatalogDamper extends Provenance {
  /** Unique within a brand. Generations share a name and differ in id. */
  id: string;
  name: string;
  aliases?: string[];
  kind: SuspensionKind;
  years?: Interval;
  adjusters: CatalogAdjuster[];
  /** How the adjusters act, for the language model's prompt. Recalled facts start with "Unverified:". */
  behavior: string[];
}

export interface SpacerCounts {
  /** Absent when the counts apply to every size. */
  travelMm?: number;
  factoryCount?: number;
  maxCount?: number;
}

/** One generation of a fork or shock. An absent figure is unknown. */
export interface CatalogModel extends Provenance {
  name: string;
  aliases?: string[];
  kind: SuspensionKind;
  years?: Interval;
  travelsMm?: number[];
  damperIds: string[];
  springTypes: SpringType[];
  maxPressurePsi?: number;
  /** Empty when the air spring takes no spacers. */
  spacers?: SpacerCounts[];
  /** A chamber that is inflated separately from the main one. */
  secondChamber?: "Ramp-up chamber" | "IRT" | "++ chamber" | "Negative chamber";
  /** Starting pressure per pound of rider weight. A shock without it uses 1. */
  psiPerLb?: number;
  estimatedFields?: ("maxPressurePsi" | "spacers")[];
  /** When present, maxPressurePsi and spacers are estimates for every other year. */
  limitsYear?: number;
}

export interface ChartAxis {
  /** For "step", `inputs` are band edges; for "linear", they are the points to interpolate between. */
  interpolation: "step" | "linear";
  inputs: number[];
}

/** `inputs` are rider weights in lb. */
export interface PressureChart extends ChartAxis, Provenance {
  model: string;
  years?: Interval;
  travelMm?: Interval;
  pressuresPsi: number[];
  secondaryPressuresPsi?: number[];
  /** The chart is recalled, or is not confirmed to belong to this model. */
  isEstimate?: true;
}

export interface DampingChart extends ChartAxis, Provenance {
  model?: string;
  damperId?: string;
  indexedBy: "weightLb" | "airPressure" | "springRate";
  /** Clicks from closed. */
  clicks: Partial<Record<AdjusterRole, number[]>>;
}

export interface CatalogBrand {
  name: string;
  aliases: string[];
  models: CatalogModel[];
  dampers: CatalogDamper[];
  pressureCharts: PressureChart[];
  dampingCharts: DampingChart[];
}
