export { SignedInLayout as default } from "@/components/shell/signed-in-layout";

// A screen opened by a link or a notification gets the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };
