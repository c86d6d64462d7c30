import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function AddBikeScreen() {
  return <Screen header={<TabHeader overline="" title="AddBikeScreen" />}>{null}</Screen>;
}
