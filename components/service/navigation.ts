import type { Component } from "@detent/domain/records";
import { buildComponentPath } from "@detent/domain/service";
import { router } from "expo-router";

export function openComponent(component: Component): void {
  router.push(buildComponentPath(component));
}

/** With `visitId`, the form edits that visit. */
export function openLogService(component: Component, visitId?: string): void {
  router.push(
    `${buildComponentPath(component)}/log-service${visitId ? `?visitId=${visitId}` : ""}`,
  );
}

/** With `serviceItemId`, the form edits that item. */
export function openTaskForm(component: Component, serviceItemId?: string): void {
  router.push(
    `${buildComponentPath(component)}/task${serviceItemId ? `?serviceItemId=${serviceItemId}` : ""}`,
  );
}
