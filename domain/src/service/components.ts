import {
  compareCreatedAt,
  COMPONENT_KINDS,
  findInstalledComponent,
  type Component,
} from "../records/index.ts";

/** Returns at most one component of each kind, in the order of COMPONENT_KINDS. */
export function listInstalledComponents(components: readonly Component[]): Component[] {
  return COMPONENT_KINDS.flatMap((kind) => findInstalledComponent(components, kind) ?? []);
}

/** Lists the components that are no longer installed, newest first. */
export function listReplacedComponents(components: readonly Component[]): Component[] {
  const installedComponents = listInstalledComponents(components);
  return components
    .filter((component) => !installedComponents.includes(component))
    .sort(compareCreatedAt)
    .reverse();
}

/** The route of a component's service screen, which links and notifications open. */
export function buildComponentPath({ bikeId, id }: Component): string {
  return `/bikes/${bikeId}/parts/${id}`;
}
