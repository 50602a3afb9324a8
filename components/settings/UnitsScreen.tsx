import { usePreference, useUpdatePreferences } from "@/contexts/usePreferences";
import { HEIGHT_UNITS, SPEED_UNITS, TEMP_UNITS } from "@/utils/units";
import { FormScreen } from "../forms/FormScreen";
import { RadioField } from "../forms/RadioField";
import { SwitchField } from "../forms/SwitchField";

const TEMP_OPTIONS = TEMP_UNITS.map((unit) => ({ value: unit, label: `°${unit}` }));
const SPEED_OPTIONS = SPEED_UNITS.map((unit) => ({ value: unit, label: unit }));
const HEIGHT_OPTIONS = HEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

export function UnitsScreen() {
  const updatePreferences = useUpdatePreferences();

  return (
    <FormScreen title="Units and time">
      <RadioField
        isCompact
        label="Temperature"
        options={TEMP_OPTIONS}
        value={usePreference("tempUnit")}
        onChange={(tempUnit) => updatePreferences({ tempUnit })}
      />
      <RadioField
        isCompact
        label="Wind speed"
        options={SPEED_OPTIONS}
        value={usePreference("speedUnit")}
        onChange={(speedUnit) => updatePreferences({ speedUnit })}
      />
      <RadioField
        isCompact
        label="Tide height"
        options={HEIGHT_OPTIONS}
        value={usePreference("heightUnit")}
        onChange={(heightUnit) => updatePreferences({ heightUnit })}
      />
      <SwitchField
        label="24-hour time"
        value={usePreference("clock24")}
        onChange={(clock24) => updatePreferences({ clock24 })}
      />
    </FormScreen>
  );
}
