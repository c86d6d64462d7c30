import type { Component, Setup } from "../records/index.ts";

/** Lists the components that `setup` has values for, fork first, retired ones included. */
export function listSetupComponents(components: readonly Component[], setup: Setup): Component[] {
  const setupComponents = components.filter(({ id }) =>
    setup.values.some(({ componentId }) => componentId === id),
  );
  return [
    ...setupComponents.filter(({ kind }) => kind === "fork"),
    ...setupComponents.filter(({ kind }) => kind === "shock"),
  ];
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
