import type { BikeRecords, Setup } from "@detent/domain/records";
import { formatSetupShareText, formatSetupTitle } from "@detent/domain/setup-history";
import Share from "lucide-react-native/icons/share";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { StackHeader } from "@/components/ui/header";
import { useAdapters } from "@/hooks/use-app";
import { useUser } from "@/hooks/use-records";
import { useToast } from "@/hooks/use-toast";

import { RenameSetupSheet } from "./rename-setup-sheet";

interface SetupHeaderProps {
  records: BikeRecords;
  setup: Setup;
}

export function SetupHeader({ records, setup }: SetupHeaderProps) {
  const { unitsPressure } = useUser();
  const { sharing } = useAdapters();
  const { showToast } = useToast();
  const [isRenaming, setIsRenaming] = useState(false);

  function shareSetup() {
    sharing
      .shareText(formatSetupShareText(records, setup, unitsPressure))
      .catch(() => showToast({ text: "That couldn’t be shared. Try again.", tone: "danger" }));
  }

  return (
    <StackHeader
      title={formatSetupTitle(records, setup, unitsPressure)}
      subtitle={records.bike.name}
    >
      <View className="flex-row gap-2">
        <Button
          label="Name setup"
          icon={Tag}
          variant="secondary"
          size="icon"
          onPress={() => setIsRenaming(true)}
        />
        <Button
          label="Share setup"
          icon={Share}
          variant="secondary"
          size="icon"
          onPress={shareSetup}
        />
      </View>
      {isRenaming && <RenameSetupSheet setup={setup} onClose={() => setIsRenaming(false)} />}
    </StackHeader>
  );
}
