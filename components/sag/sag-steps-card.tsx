import Info from "lucide-react-native/icons/info";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Footnote } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TextColumn } from "@/components/ui/text-column";

import { MeasurementIllustration, RiderIllustration, SealIllustration } from "./sag-illustrations";

const STEPS = [
  {
    title: "1. Bounce and settle",
    text: "In full kit, with compression open. Lean on a wall in your riding position.",
    Illustration: RiderIllustration,
  },
  {
    title: "2. Slide the O-ring",
    text: "Push it against the seal, then step off without bouncing.",
    Illustration: SealIllustration,
  },
  {
    title: "3. Measure the gap",
    text: "From the seal to the O-ring. Then set your compression back.",
    Illustration: MeasurementIllustration,
  },
];

export function SagStepsCard({ hasCoilShock }: { hasCoilShock: boolean }) {
  return (
    <Card className="p-3">
      {STEPS.map(({ title, text, Illustration }) => (
        <View key={title} className="flex-row flex-wrap items-center gap-3">
          <Illustration />
          <TextColumn minWidth={120}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{text}</Text>
          </TextColumn>
        </View>
      ))}
      {hasCoilShock && (
        <Footnote
          icon={Info}
          text="A coil shock has no O-ring. Have a friend measure it bolt to bolt with you off the bike, then on it, and enter the difference."
        />
      )}
    </Card>
  );
}
