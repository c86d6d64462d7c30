import { COMPONENT_KIND_LABELS, formatComponentName, joinDetails } from "@detent/domain/records";
import type { ComponentProgress } from "@detent/domain/service";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import Wrench from "lucide-react-native/icons/wrench";
import { Pressable, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

import { openComponent, openLogService, openTaskForm } from "./navigation";
import { TaskProgressPanel } from "./task-progress-panel";

interface ComponentServiceCardProps {
  componentProgress: ComponentProgress;
  now: Date;
  isBikeNameShown?: boolean;
}

export function ComponentServiceCard({
  componentProgress: { bike, component, progressList },
  now,
  isBikeNameShown = false,
}: ComponentServiceCardProps) {
  const name = formatComponentName(component);
  return (
    <Card>
      <Pressable
        role="button"
        onPress={() => openComponent(component)}
        className="gap-2.5 active:opacity-70"
      >
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <CardHeader
              title={name}
              detail={joinDetails([
                isBikeNameShown ? bike.name : null,
                COMPONENT_KIND_LABELS[component.kind],
              ])}
            />
          </View>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </View>
        {progressList.map((progress) => (
          <TaskProgressPanel key={progress.serviceItem.id} progress={progress} now={now} />
        ))}
        {progressList.length === 0 && (
          <Text color="muted">No service is tracked for this part.</Text>
        )}
      </Pressable>
      {progressList.some(({ status }) => status !== "ok") && (
        <Button
          label="Log service"
          accessibilityLabel={`Log service for ${name}`}
          icon={Wrench}
          onPress={() => openLogService(component)}
        />
      )}
      {progressList.length === 0 && (
        <Button
          label="Add task"
          accessibilityLabel={`Add task for ${name}`}
          icon={Plus}
          variant="secondary"
          onPress={() => openTaskForm(component)}
        />
      )}
    </Card>
  );
}
