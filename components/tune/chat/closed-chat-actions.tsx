import type { BikeRecords, Setup, TuneSession } from "@detent/domain/records";
import { findOpenTrial } from "@detent/domain/setup";
import { canApplyProposal, findAppliedSetup } from "@detent/domain/tune";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Ruler from "lucide-react-native/icons/ruler";
import Wrench from "lucide-react-native/icons/wrench";
import { View } from "react-native";

import { openComponent } from "@/components/service/navigation";
import { Button, type ButtonProps } from "@/components/ui/button";
import { navigateBack } from "@/components/ui/navigation";
import { applyProposal, dismissTune } from "@/data/actions/tune-actions";
import { useAction } from "@/hooks/use-action";
import { useAdapters } from "@/hooks/use-app";
import { useSession } from "@/hooks/use-session";

const DONE_BUTTON: ButtonProps = { label: "Done", onPress: navigateBack };

interface ActionsProps {
  records: BikeRecords;
  session: TuneSession;
}

function ButtonPair({ secondary, primary }: Record<"secondary" | "primary", ButtonProps>) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button {...secondary} variant="secondary" className="grow" />
      <Button {...primary} className="grow-[3]" />
    </View>
  );
}

/** A dismissed proposal was counted, so it stays available while it fits the current setup. */
function ProposalActions({ records, session }: ActionsProps) {
  const { store } = useSession();
  const { haptics } = useAdapters();
  const applyAction = useAction(async () => {
    await applyProposal(store, records, session);
    haptics.playSuccess();
  });
  const dismissAction = useAction(async () => {
    await dismissTune(store, session);
    navigateBack();
  });

  const isDisabled = applyAction.isPending || dismissAction.isPending;
  const applyButton = { icon: Check, isDisabled, onPress: () => applyAction.mutate() };
  if (session.state === "dismissed")
    return <ButtonPair secondary={DONE_BUTTON} primary={{ ...applyButton, label: "Apply now" }} />;
  return (
    <ButtonPair
      secondary={{ label: "Dismiss", isDisabled, onPress: () => dismissAction.mutate() }}
      primary={{ ...applyButton, label: "Apply" }}
    />
  );
}

function buildSetupButton(records: BikeRecords, setup: Setup): ButtonProps {
  const bikePath = `/bikes/${setup.bikeId}`;
  if (findOpenTrial(records) === setup)
    return { label: "Log ride", icon: Plus, onPress: () => router.push(`${bikePath}/log-ride`) };
  return { label: "View setup", onPress: () => router.push(`${bikePath}/setups/${setup.id}`) };
}

function buildNextStepButton(records: BikeRecords, session: TuneSession): ButtonProps {
  const { bikeId, conclusion } = session;
  const appliedSetup = findAppliedSetup(records, session);
  if (appliedSetup) return buildSetupButton(records, appliedSetup);

  if (conclusion?.kind === "service") {
    const component = records.components.find(({ id }) => id === conclusion.componentId);
    const onPress = () => (component ? openComponent(component) : router.dismissTo("/service"));
    return { label: "View service", icon: Wrench, onPress };
  }
  if (conclusion?.kind === "none") {
    const onPress = () => router.push(`/bikes/${bikeId}/sag-check`);
    return { label: "Check sag", icon: Ruler, onPress };
  }
  return { label: "New tune", onPress: () => router.dismissTo(`/tune?bikeId=${bikeId}`) };
}

export function ClosedChatActions({ records, session }: ActionsProps) {
  if (!findAppliedSetup(records, session) && canApplyProposal(records, session))
    return <ProposalActions records={records} session={session} />;
  return <ButtonPair secondary={buildNextStepButton(records, session)} primary={DONE_BUTTON} />;
}
