import type { PlanId } from "@detent/domain/api";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { mergeClassNames } from "@/components/ui/class-names";
import { Columns } from "@/components/ui/columns";
import { Icon } from "@/components/ui/icon";
import { Metric } from "@/components/ui/metric";
import { Text } from "@/components/ui/text";
import { calculateYearlySavingPercent, type PlanProducts } from "@/data/billing/plans";

const PLAN_LABELS: Record<PlanId, { title: string; period: string }> = {
  yearly: { title: "Yearly", period: "a year" },
  monthly: { title: "Monthly", period: "a month" },
};

export function formatPlanPrice(products: PlanProducts, planId: PlanId): string {
  return `${products[planId].displayPrice} ${PLAN_LABELS[planId].period}`;
}

interface PlanPickerProps {
  products: PlanProducts;
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

function PlanOption({
  planId,
  products,
  selectedPlanId,
  onSelect,
}: PlanPickerProps & { planId: PlanId }) {
  const { title, period } = PLAN_LABELS[planId];
  const isSelected = planId === selectedPlanId;
  const savingPercent = planId === "yearly" ? calculateYearlySavingPercent(products) : 0;
  const saving = savingPercent > 0 ? `Save ${savingPercent}%` : null;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, formatPlanPrice(products, planId), saving].filter(Boolean).join(", ")}
      onPress={() => onSelect(planId)}
      className="flex-1 active:opacity-70"
    >
      <Card className={mergeClassNames("grow gap-1 p-3", isSelected && "border-accent-text")}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong">{title}</Text>
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? "accent-text" : "muted"}
          />
        </View>
        <Metric variant="smallNumber" value={products[planId].displayPrice} unit={period} />
        {saving && (
          <View className="flex-row">
            <Badge label={saving} tone="accent" />
          </View>
        )}
      </Card>
    </Pressable>
  );
}

export function PlanPicker(props: PlanPickerProps) {
  return (
    <Columns role="radiogroup" aria-label="Plan">
      <PlanOption planId="yearly" {...props} />
      <PlanOption planId="monthly" {...props} />
    </Columns>
  );
}
