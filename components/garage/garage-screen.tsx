import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function GarageScreen() {
  return <Screen header={<TabHeader overline="" title="GarageScreen" />}>{null}</Screen>;
}
