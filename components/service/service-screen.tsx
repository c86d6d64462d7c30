import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function ServiceScreen() {
  return <Screen header={<TabHeader overline="" title="ServiceScreen" />}>{null}</Screen>;
}
