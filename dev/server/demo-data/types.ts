import type { ComponentDetails } from "@detent/domain/catalog";
import type {
  AdjusterRole,
  Bike,
  BikeRecords,
  Component,
  ComponentKind,
  Outcome,
  ServiceLog,
  Setup,
  SuspensionKind,
  Terrain,
  TuneEnd,
  User,
} from "@detent/domain/records";
import type { PatchContext } from "@detent/domain/sync";

export interface DemoRoute {
  title: string;
  startHour: number;
  durationMin: number;
  distanceKm: number;
  elevationM: number;
  terrain: Terrain;
}

export interface RideEvent {
  kind: "ride";
  route: DemoRoute;
  feel?: number;
  outcome?: Outcome;
  notes?: string;
}

export interface TuneEvent {
  kind: "tune";
  symptom: string;
  end: TuneEnd;
  /** Each is sent when a question offers it as a quick reply. Other questions get "Not sure". */
  replies: string[];
}

export interface NamedSetupEvent {
  kind: "namedSetup";
  name: string;
  /** Added to the current values. */
  offsets: Partial<Record<ComponentKind, Partial<Record<AdjusterRole, number>>>>;
}

export interface SagEvent {
  kind: "sag";
  componentKind: SuspensionKind;
  sagMm: number;
}

export interface ServiceEvent extends Pick<ServiceLog, "work" | "by" | "cost"> {
  kind: "service";
  componentKind: ComponentKind;
  task: string;
}

/** "revert" and "restore" both activate the parent of the current setup. */
export type DemoEvent = { daysAgo: number } & (
  RideEvent | TuneEvent | NamedSetupEvent | SagEvent | ServiceEvent | { kind: "revert" | "restore" }
);

/** The state just before an event. `now` is the event's time. */
export interface EventContext extends PatchContext {
  user: User;
  records: BikeRecords;
  currentSetup: Setup;
}

export interface DemoComponent extends ComponentDetails, Partial<Pick<Component, "strokeMm">> {
  lastServiceDaysAgo?: number;
}

export interface DemoBike extends Pick<Bike, "name" | "make" | "model" | "year" | "wheelSize"> {
  /** The bike gets its baseline on this day. */
  addedDaysAgo: number;
  components: DemoComponent[];
  /** Oldest first. */
  events: DemoEvent[];
}
