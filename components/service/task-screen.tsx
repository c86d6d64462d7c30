import { formatComponentName, joinDetails } from "@detent/domain/records";
import {
  isSameTask,
  listActiveServiceItems,
  listServicePresets,
  listTaskProgress,
  type ServiceProgress,
} from "@detent/domain/service";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { Form } from "@/components/ui/form/form";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { navigateBack } from "@/components/ui/navigation";
import { removeServiceItem, saveServiceItem } from "@/data/actions/service-actions";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";

import { ServiceFormScreen } from "./service-form-screen";
import { TaskFields } from "./task-fields";
import {
  buildTaskFormValues,
  createTaskFormSchema,
  readTaskForm,
  type TaskFormValues,
} from "./task-form-values";
import { TaskUsageFields } from "./task-usage-fields";
import { useRouteComponent, type RouteComponent } from "./use-route-component";

function TaskForm({
  records,
  component,
  serviceItemId,
}: RouteComponent & { serviceItemId?: string }) {
  const { store } = useSession();
  const { getNow } = useAdapters();
  const [original] = useState<ServiceProgress | undefined>(() =>
    listTaskProgress(records, component.id, getNow()).find(
      ({ serviceItem }) => serviceItem.id === serviceItemId,
    ),
  );
  if (serviceItemId !== undefined && !original) return <MissingRecordScreen recordName="task" />;

  const target = { records, component, original };
  const serviceItems = listActiveServiceItems(records, component.id);
  const otherTasks = serviceItems.filter(({ id }) => id !== serviceItemId).map(({ task }) => task);
  const unusedPresets = listServicePresets(component).filter(
    (preset) => !otherTasks.some((task) => isSameTask(task, preset.task)),
  );

  async function saveTask(values: TaskFormValues) {
    await saveServiceItem(store, target, readTaskForm(values));
    navigateBack();
  }

  return (
    <Form
      initialValues={buildTaskFormValues(original)}
      validationSchema={createTaskFormSchema(target, otherTasks, getNow)}
      onSubmit={saveTask}
    >
      <ServiceFormScreen
        header={
          <StackHeader
            title={original ? "Edit task" : "Add task"}
            subtitle={joinDetails([formatComponentName(component), records.bike.name])}
          />
        }
        recordName="task"
        deletion={
          original && {
            verb: "Remove",
            description: "Its reminders stop. The services you logged stay in the history.",
            isDeleted: !serviceItems.some(({ id }) => id === serviceItemId),
            onDelete: () => removeServiceItem(store, original.serviceItem.id),
          }
        }
      >
        <TaskFields presets={original ? [] : unusedPresets} />
        <TaskUsageFields target={target} />
      </ServiceFormScreen>
    </Form>
  );
}

/** Adds a service item, or edits the one named by the `serviceItemId` parameter. */
export function TaskScreen() {
  const routeComponent = useRouteComponent();
  const { serviceItemId } = useLocalSearchParams<{ serviceItemId?: string }>();
  if (!routeComponent) return <MissingRecordScreen recordName="part" />;
  return <TaskForm {...routeComponent} serviceItemId={serviceItemId} />;
}
