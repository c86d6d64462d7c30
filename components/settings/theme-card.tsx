import { Card, CardHeader } from "@/components/ui/card";
import { buildOptions } from "@/components/ui/options";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { usePreferences, useUpdatePreferences } from "@/hooks/use-preferences";

const THEME_OPTIONS = buildOptions({ system: "System", dark: "Dark", light: "Light" });

export function ThemeCard() {
  const preferences = usePreferences();
  const updateAction = useUpdatePreferences();
  return (
    <Card>
      <CardHeader title="Theme" detail="On this phone" />
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={preferences.theme}
        onChange={(theme) => updateAction.mutate({ theme })}
      />
    </Card>
  );
}
