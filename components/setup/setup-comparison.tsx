import { formatComponentName } from "@detent/domain/records";
import type { RestorePlan } from "@detent/domain/setup-history";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Replace from "lucide-react-native/icons/replace";

import { AdjustmentList } from "@/components/suspension/adjustment-panel";
import { Notice } from "@/components/ui/notice";

/** The adjustments from the current setup to another one, and the components that they leave out. */
export function SetupComparison({ plan }: { plan: RestorePlan }) {
  return (
    <>
      {plan.retiredComponents.map((component) => (
        <Notice
          key={component.id}
          icon={Replace}
          title={`Your ${component.kind} is left alone`}
          text={`This setup was for the ${formatComponentName(component)}, which is no longer on the bike.`}
        />
      ))}
      {plan.adjustments.length > 0 ? (
        <AdjustmentList adjustments={plan.adjustments} />
      ) : (
        <Notice icon={CircleCheck} text="There’s nothing to turn." />
      )}
    </>
  );
}
