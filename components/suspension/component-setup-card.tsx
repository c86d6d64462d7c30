import {
  COMPONENT_KIND_LABELS,
  formatSuspensionName,
  joinDetails,
  type Component,
  type SetupValue,
} from "@detent/domain/records";
import { findSpringSetting, listAdjusterSettings } from "@detent/domain/setup";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, CardHeader, Panel } from "@/components/ui/card";
import { TextColumn } from "@/components/ui/text-column";

import { DialRow, isDialOrLever } from "./dial-row";
import { SettingMetric } from "./setting-metric";

function formatSize({ kind, travelMm, strokeMm }: Component): string | null {
  if (kind === "shock") return strokeMm === null ? null : `${strokeMm} mm stroke`;
  return travelMm === null ? null : `${travelMm} mm`;
}

interface ComponentSetupCardProps {
  component: Component;
  values: readonly SetupValue[];
  /** Shown beside the spring, such as the sag target. */
  extraMetric?: ReactNode;
  /** Footnotes. */
  children?: ReactNode;
}

/** Every value of a fork or a shock in one setup. */
export function ComponentSetupCard({
  component,
  values,
  extraMetric,
  children,
}: ComponentSetupCardProps) {
  const settings = listAdjusterSettings(component, values);
  const springSetting = findSpringSetting(component, values);
  const otherSettings = settings.filter(
    (setting) => !isDialOrLever(setting) && setting.adjuster !== springSetting?.adjuster,
  );

  return (
    <Card>
      <CardHeader
        title={COMPONENT_KIND_LABELS[component.kind]}
        detail={joinDetails([formatSuspensionName(component), formatSize(component)])}
      />
      <View className="flex-row flex-wrap items-end gap-x-4 gap-y-2">
        {springSetting && <SettingMetric setting={springSetting} variant="hero" />}
        <TextColumn minWidth={115}>
          <View className="flex-row flex-wrap items-end justify-end gap-x-6">
            {extraMetric}
            {otherSettings.map((setting) => (
              <SettingMetric
                key={setting.adjuster.name}
                setting={setting}
                variant="smallNumber"
                label={setting.adjuster.role === "spacers" ? undefined : setting.adjuster.name}
              />
            ))}
          </View>
        </TextColumn>
      </View>
      {settings.some(isDialOrLever) && (
        <Panel className="px-1">
          <DialRow settings={settings} dialSize={58} />
        </Panel>
      )}
      {children}
    </Card>
  );
}
