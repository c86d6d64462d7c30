import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function SettingsScreen() {
  return <Screen header={<TabHeader overline="" title="SettingsScreen" />}>{null}</Screen>;
}
