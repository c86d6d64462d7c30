import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function TuneScreen() {
  return <Screen header={<TabHeader overline="" title="TuneScreen" />}>{null}</Screen>;
}
