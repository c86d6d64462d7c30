import {
  COMPONENT_KINDS,
  findInstalledComponent,
  TEXT_LIMITS,
  type Bike,
  type Component,
  type ComponentKind,
  type SuspensionKind,
} from "../records/index.ts";

/** The fields of a bike that the user enters. */
export type BikeFields = Pick<Bike, "name" | "make" | "model" | "year" | "wheelSize">;

/** The fields of a component that the user enters. */
export type ComponentFields = Omit<
  Component,
  "id" | "bikeId" | "installedAt" | "removedAt" | "createdAt"
>;

export function isSuspensionKind(kind: ComponentKind): kind is SuspensionKind {
  return kind === "fork" || kind === "shock";
}

export function listMissingKinds(components: readonly Component[]): ComponentKind[] {
  return COMPONENT_KINDS.filter((kind) => !findInstalledComponent(components, kind));
}

/** Returns the name of a bike that the user has not named: "Santa Cruz Megatower". */
export function formatDefaultBikeName({ make, model }: Pick<Bike, "make" | "model">): string {
  return `${make.trim()} ${model.trim()}`.trim().slice(0, TEXT_LIMITS.name);
}
