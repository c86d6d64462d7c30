import type { BikeRecords, Component } from "@detent/domain/records";
import { useLocalSearchParams } from "expo-router";

import { useRouteBike } from "@/hooks/use-route-bike";

export interface RouteComponent {
  records: BikeRecords;
  component: Component;
}

/** Returns the route's component, installed or replaced, or undefined when its bike is deleted. */
export function useRouteComponent(): RouteComponent | undefined {
  const records = useRouteBike();
  const { componentId } = useLocalSearchParams<{ componentId?: string }>();
  const component = records?.components.find(({ id }) => id === componentId);
  return records && component && { records, component };
}
