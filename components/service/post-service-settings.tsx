import { formatAdjusterTitle } from "@detent/domain/adjusters";
import { formatSuspensionName, type Component } from "@detent/domain/records";
import type { AdjusterSetting } from "@detent/domain/setup";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { View } from "react-native";

import { SettingMetric } from "@/components/suspension/setting-metric";
import { Button } from "@/components/ui/button";
import { Card, Panel } from "@/components/ui/card";
import { AccentTitle, StackHeader } from "@/components/ui/header";
import { navigateBack } from "@/components/ui/navigation";
import { Footnote } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";

interface PostServiceSettingsProps {
  component: Component;
  settings: readonly AdjusterSetting[];
}

export function PostServiceSettings({ component, settings }: PostServiceSettingsProps) {
  return (
    <Screen
      header={<StackHeader title="Service saved" subtitle={formatSuspensionName(component)} />}
      footer={<Button label="Done" onPress={navigateBack} />}
    >
      <AccentTitle title="Dial it back in" />
      <Text color="muted">
        A service can change your {component.kind}’s settings. Check these before you ride.
      </Text>
      <Card className="gap-2">
        {settings.map((setting) => (
          <Panel
            key={setting.adjuster.name}
            className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0"
          >
            <View className="grow basis-28">
              <Text variant="strong">{formatAdjusterTitle(setting.adjuster)}</Text>
              {setting.adjuster.location ? (
                <Text variant="caption">{setting.adjuster.location}</Text>
              ) : null}
            </View>
            <SettingMetric setting={setting} variant="smallNumber" />
          </Panel>
        ))}
        {settings.some(({ adjuster }) => adjuster.direction === "from closed") && (
          <Footnote
            icon={RotateCw}
            text="From closed: turn the dial gently clockwise until it stops, then count back anticlockwise."
          />
        )}
      </Card>
    </Screen>
  );
}
