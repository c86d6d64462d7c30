import { useField } from "formik";
import { useState } from "react";
import { Keyboard, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import type { TextFieldProps } from "@/components/ui/form/text-field";

import { NameField } from "./name-field";

type SuggestionFieldProps = TextFieldProps & {
  suggestions: readonly string[];
  /** The suggestion that the text already matches. It is hidden, because it would replace a typed trim level. */
  matchedName?: string;
};

/** Free text with suggestions. They close after a pick, and reopen when the text is edited. */
export function SuggestionField({ suggestions, matchedName, ...fieldProps }: SuggestionFieldProps) {
  const [{ value }, , { setValue }] = useField<string>(fieldProps.name);
  const [isOpen, setIsOpen] = useState(value === "");
  const visibleSuggestions = isOpen ? suggestions.filter((text) => text !== matchedName) : [];

  function selectSuggestion(text: string): void {
    void setValue(text);
    setIsOpen(false);
    Keyboard.dismiss();
  }

  return (
    <View className="gap-2">
      <NameField
        {...fieldProps}
        clearButtonMode="while-editing"
        onChangeText={() => setIsOpen(true)}
      />
      {visibleSuggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {visibleSuggestions.map((text) => (
            <Chip
              key={text}
              label={fieldProps.unit ? `${text} ${fieldProps.unit}` : text}
              onPress={() => selectSuggestion(text)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
