import { ADJUSTER_ROLE_DETAILS, formatAdjusterTitle } from "@detent/domain/adjusters";
import { listAdjusterOptions, type AdjusterOption } from "@detent/domain/bikes";
import { useField } from "formik";
import Gauge from "lucide-react-native/icons/gauge";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";

import { AdjusterRangeButton } from "@/components/suspension/adjuster-range-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TextColumn } from "@/components/ui/text-column";

import {
  hasUnknownDamper,
  readComponentFields,
  type ComponentFieldsProps,
  type ComponentFormValues,
} from "./component-form";

interface AdjusterRowProps {
  option: AdjusterOption;
  onChange: (option: AdjusterOption) => void;
}

function AdjusterRow({ option, onChange }: AdjusterRowProps) {
  const { adjuster, isSelected, isRequired } = option;
  const title = formatAdjusterTitle(adjuster);
  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <TextColumn minWidth={isRequired ? 100 : 130}>
        {isRequired ? (
          <View className="flex-row items-center gap-3">
            <Icon icon={Gauge} color="muted" size={24} />
            <Text variant="strong" className="flex-1">
              {title}
            </Text>
          </View>
        ) : (
          <CheckboxRow
            label={title}
            description={isSelected ? undefined : ADJUSTER_ROLE_DETAILS[adjuster.role].explanation}
            isChecked={isSelected}
            onChange={(isChecked) => onChange({ ...option, isSelected: isChecked })}
          />
        )}
      </TextColumn>
      {isSelected && (
        <AdjusterRangeButton
          label={title}
          adjuster={adjuster}
          onChange={(corrected) => onChange({ ...option, adjuster: corrected })}
        />
      )}
    </View>
  );
}

/** Selects a component's adjusters and corrects their ranges. */
export function AdjusterListCard({ name, bikeYear }: ComponentFieldsProps) {
  const [{ value }, , { setValue }] = useField<ComponentFormValues>(name);
  const [isExpanded, setIsExpanded] = useState(false);
  const fields = readComponentFields(value, bikeYear);
  const options = listAdjusterOptions(fields);
  const visibleOptions =
    isExpanded || hasUnknownDamper(fields)
      ? options
      : options.filter(({ isDefault, isSelected }) => isDefault || isSelected);

  function changeOption(changedOption: AdjusterOption): void {
    const adjusters = options
      .map((option) =>
        option.adjuster.role === changedOption.adjuster.role ? changedOption : option,
      )
      .filter(({ isSelected }) => isSelected)
      .map(({ adjuster }) => adjuster);
    void setValue({ ...value, adjusterSnapshot: { ...fields, adjusters } });
  }

  return (
    <Card className="gap-2 py-3">
      {visibleOptions.map((option) => (
        <AdjusterRow key={option.adjuster.role} option={option} onChange={changeOption} />
      ))}
      {visibleOptions.length < options.length && (
        <Button
          label="Mine has another knob"
          icon={Plus}
          variant="secondary"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

/** The content of a step that holds only the adjusters. */
export function AdjusterStepFields(props: ComponentFieldsProps) {
  return (
    <>
      <Text color="muted">
        Tick the ones you have. Rebound is usually red, compression blue. Tap a range to count its
        clicks, now or later.
      </Text>
      <AdjusterListCard {...props} />
    </>
  );
}
