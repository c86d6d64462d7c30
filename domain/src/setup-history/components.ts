import type { Component, Setup } from "../records/index.ts";
import { listSuspension } from "../setup/index.ts";

/** Lists the components that `setup` has values for, fork first, retired ones included. */
export function listSetupComponents(components: readonly Component[], setup: Setup): Component[] {
  return listSuspension(components).filter(({ id }) =>
    setup.values.some(({ componentId }) => componentId === id),
  );
}

/** Leaves out a component that was removed before `startAt`, because the ride did not use its values. */
export function listRideComponents(
  components: readonly Component[],
  setup: Setup,
  startAt: string,
): Component[] {
  return listSetupComponents(components, setup).filter(
    ({ removedAt }) => removedAt === null || removedAt > startAt,
  );
}
