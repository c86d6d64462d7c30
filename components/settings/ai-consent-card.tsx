import Send from "lucide-react-native/icons/send";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";

import { CONSENT_EXPLANATION } from "@/components/consent/consent-explanation";
import { Card, CardHeader, Panel } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Footnote } from "@/components/ui/notice";
import { Switch } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { updateUserSettings } from "@/data/actions/user-actions";
import { useAction } from "@/hooks/use-action";
import { useUser } from "@/hooks/use-records";
import { useServerConfig } from "@/hooks/use-server-config";
import { useSession } from "@/hooks/use-session";

export function AiConsentCard() {
  const { store } = useSession();
  const { aiConsent } = useUser();
  const saveAction = useAction((isGranted: boolean) =>
    updateUserSettings(store, { aiConsent: isGranted ? "granted" : "declined" }),
  );
  // The configuration is unknown offline, where an earlier answer must still be changeable.
  const hasLanguageModel = useServerConfig().data?.hasLanguageModel ?? aiConsent !== null;
  if (!hasLanguageModel) return null;

  const isGranted = aiConsent === "granted";
  return (
    <Card>
      <CardHeader title="Advice" />
      <ListRow
        icon={Sparkles}
        title="Use AI advice"
        subtitle={isGranted ? "From the AI model" : "Nothing goes to the AI model"}
        trailing={<Switch label="Use AI advice" isOn={isGranted} onChange={saveAction.mutate} />}
      />
      <Text variant="caption">{CONSENT_EXPLANATION.purpose}</Text>
      <Panel>
        <Footnote icon={Send} text={CONSENT_EXPLANATION.sentData} />
        <Footnote icon={ShieldCheck} iconColor="success" text={CONSENT_EXPLANATION.withheldData} />
      </Panel>
    </Card>
  );
}
