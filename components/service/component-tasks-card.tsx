import {
  formatIntervals,
  isSameTask,
  listServicePresets,
  listTaskProgress,
} from "@detent/domain/service";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Ruler from "lucide-react-native/icons/ruler";
import { Pressable } from "react-native";

import { Button } from "@/components/ui/button";
import { Card, CardHeader } from "@/components/ui/card";
import { Footnote } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";

import { openTaskForm } from "./navigation";
import { TaskProgressPanel } from "./task-progress-panel";
import type { RouteComponent } from "./use-route-component";

export function ComponentTasksCard({ records, component, now }: RouteComponent & { now: Date }) {
  const progressList = listTaskProgress(records, component.id, now);
  const presets = listServicePresets(component);
  return (
    <Card className="gap-2.5">
      <CardHeader title="Tasks">
        <Button
          label="Add task"
          icon={Plus}
          variant="secondary"
          size="compact"
          onPress={() => openTaskForm(component)}
        />
      </CardHeader>
      {progressList.map((progress) => {
        const { serviceItem } = progress;
        const wearLimit = presets.find(({ task }) => isSameTask(task, serviceItem.task))?.wearLimit;
        return (
          <Pressable
            key={serviceItem.id}
            role="button"
            accessibilityHint="Edits the task"
            onPress={() => openTaskForm(component, serviceItem.id)}
            className="active:opacity-70"
          >
            <TaskProgressPanel progress={progress} now={now}>
              <Footnote icon={Pencil} text={formatIntervals(serviceItem)} />
              {wearLimit ? <Footnote icon={Ruler} text={wearLimit} /> : null}
            </TaskProgressPanel>
          </Pressable>
        );
      })}
      {progressList.length === 0 && (
        <Text color="muted">Add a task, and Detent counts its hours and days for you.</Text>
      )}
      {progressList.some(({ serviceItem }) => serviceItem.isTypical) && (
        <Text variant="caption">
          A typical interval is a starting point. If your manual gives another, tap the task to
          change it.
        </Text>
      )}
    </Card>
  );
}
