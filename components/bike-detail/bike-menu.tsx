import type { BikeRecords } from "@detent/domain/records";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";

import { BikeMenuItems } from "./bike-menu-items";
import { DeleteBikeStep } from "./delete-bike-step";

export function BikeMenu({ records, hasSetup }: { records: BikeRecords; hasSetup: boolean }) {
  const [step, setStep] = useState<"closed" | "items" | "delete">("closed");
  const closeMenu = () => setStep("closed");
  const { bike } = records;
  return (
    <>
      <Button
        label="Bike menu"
        icon={Ellipsis}
        variant="ghost"
        size="icon"
        className="-mr-2.5"
        onPress={() => setStep("items")}
      />
      {step !== "closed" && (
        <Sheet title={step === "delete" ? `Delete ${bike.name}?` : bike.name} onClose={closeMenu}>
          {step === "delete" ? (
            <DeleteBikeStep records={records} onClose={closeMenu} />
          ) : (
            <BikeMenuItems
              bike={bike}
              hasSetup={hasSetup}
              onDelete={() => setStep("delete")}
              onClose={closeMenu}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
