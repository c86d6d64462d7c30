import { formatComponentName, joinDetails } from "@detent/domain/records";
import {
  listComponentVisits,
  listPostServiceSettings,
  listSelectableItems,
} from "@detent/domain/service";
import type { AdjusterSetting } from "@detent/domain/setup";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { Form } from "@/components/ui/form/form";
import { StackHeader } from "@/components/ui/header";
import { MissingRecordScreen } from "@/components/ui/missing-record-screen";
import { navigateBack } from "@/components/ui/navigation";
import { deleteServiceVisit, saveServiceVisit } from "@/data/actions/service-actions";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";
import { useToast } from "@/hooks/use-toast";

import { PostServiceSettings } from "./post-service-settings";
import { ServiceFormScreen } from "./service-form-screen";
import { useRouteComponent, type RouteComponent } from "./use-route-component";
import { VisitFields } from "./visit-fields";
import {
  buildVisitFormValues,
  createVisitFormSchema,
  readVisitForm,
  type VisitFormValues,
} from "./visit-form-values";
import { VisitTasksField } from "./visit-tasks-field";

function VisitForm({ records, component, visitId }: RouteComponent & { visitId?: string }) {
  const { store } = useSession();
  const { getNow, haptics, locale } = useAdapters();
  const { showToast } = useToast();
  const [originalVisit] = useState(() =>
    listComponentVisits(records, component.id).find(({ id }) => id === visitId),
  );
  const [postServiceSettings, setPostServiceSettings] = useState<AdjusterSetting[]>([]);
  const target = { records, component, originalVisit };

  async function saveVisit(values: VisitFormValues) {
    await saveServiceVisit(store, target, readVisitForm(values));
    haptics.playSuccess();
    const settings = listPostServiceSettings(target, values.date, getNow());
    if (settings.length > 0) {
      setPostServiceSettings(settings);
      return;
    }
    showToast({ text: "Service saved", tone: "success" });
    navigateBack();
  }

  if (visitId !== undefined && !originalVisit) return <MissingRecordScreen recordName="service" />;
  if (postServiceSettings.length > 0)
    return <PostServiceSettings component={component} settings={postServiceSettings} />;
  return (
    <Form
      initialValues={buildVisitFormValues(target, getNow(), locale.currencyCode)}
      validationSchema={createVisitFormSchema(getNow)}
      onSubmit={saveVisit}
    >
      <ServiceFormScreen
        header={
          <StackHeader
            title={originalVisit ? "Edit service" : "Log service"}
            subtitle={joinDetails([formatComponentName(component), records.bike.name])}
          />
        }
        recordName="service"
        deletion={
          originalVisit && {
            verb: "Delete",
            description:
              "It leaves the history, and its tasks count from their latest remaining service.",
            isDeleted: !records.serviceLogs.some((log) => log.visitId === visitId),
            onDelete: () => deleteServiceVisit(store, records, originalVisit.id),
          }
        }
      >
        <VisitTasksField serviceItems={listSelectableItems(target)} />
        <VisitFields />
      </ServiceFormScreen>
    </Form>
  );
}

/** Logs a visit, or edits the one named by the `visitId` parameter. */
export function LogServiceScreen() {
  const routeComponent = useRouteComponent();
  const { visitId } = useLocalSearchParams<{ visitId?: string }>();
  if (!routeComponent) return <MissingRecordScreen recordName="part" />;
  return <VisitForm {...routeComponent} visitId={visitId} />;
}
