import type { User } from "@detent/domain/records";
import Send from "lucide-react-native/icons/send";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";

import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/card";
import { Footnote } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

import { CONSENT_EXPLANATION } from "./consent-explanation";

interface ConsentSheetProps {
  /** Receives null when the sheet is closed without a choice. */
  onChoose: (aiConsent: User["aiConsent"]) => void;
}

export function ConsentSheet({ onChoose }: ConsentSheetProps) {
  return (
    <Sheet
      title="Use AI for advice?"
      description={CONSENT_EXPLANATION.purpose}
      onClose={() => onChoose(null)}
    >
      <Panel>
        <Footnote icon={Send} text={CONSENT_EXPLANATION.sentData} />
        <Footnote icon={ShieldCheck} iconColor="success" text={CONSENT_EXPLANATION.withheldData} />
      </Panel>
      <Button label="Use AI" icon={Sparkles} onPress={() => onChoose("granted")} />
      <Button label="Use built-in rules" variant="secondary" onPress={() => onChoose("declined")} />
      <Text variant="caption" className="text-center">
        You can change this in Settings.
      </Text>
    </Sheet>
  );
}
