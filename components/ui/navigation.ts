import { router } from "expo-router";

/** A screen opened by a link can be the only one in the stack; it then returns to the Garage. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
