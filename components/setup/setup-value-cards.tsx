import type { Component, Setup } from "@detent/domain/records";
import { formatDate } from "@detent/domain/units";
import Replace from "lucide-react-native/icons/replace";

import { ComponentSetupCard } from "@/components/suspension/component-setup-card";
import { Footnote } from "@/components/ui/notice";
import { useNow } from "@/hooks/use-now";

interface SetupValueCardsProps {
  components: readonly Component[];
  setup: Setup;
}

export function SetupValueCards({ components, setup }: SetupValueCardsProps) {
  const now = useNow();
  return components.map((component) => (
    <ComponentSetupCard key={component.id} component={component} values={setup.values}>
      {component.removedAt !== null && (
        <Footnote
          icon={Replace}
          text={`This ${component.kind} came off the bike on ${formatDate(component.removedAt, now)}.`}
        />
      )}
    </ComponentSetupCard>
  ));
}
