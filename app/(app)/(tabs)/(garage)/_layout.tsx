export { AppStack as default } from "@/components/shell/app-stack";

export const unstable_settings = { anchor: "index" };
