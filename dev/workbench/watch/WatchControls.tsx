import { StyleSheet, View } from "react-native";
import { SPACING } from "@/components/theme";
import type { FormatOptions } from "@/utils/format";
import { UNIT_SYSTEMS, UNITS_BY_SYSTEM, type UnitSystem } from "@/utils/units";
import { Choice } from "../Choice";
import { sendPreferenceChanges } from "./preferenceChannel";
import { WATCH_CASES, type WatchCase } from "./watchCases";

export interface WatchSettings {
  watchCase: WatchCase;
  clockOffsetHours: number;
  /** When the phone became unreachable; undefined while it is reachable. */
  lastSyncTime?: number;
  isDimmed: boolean;
  isTinted: boolean;
}

const CLOCK_OFFSETS_HOURS = [0, 2, 4, 6, 9, 12, 18, 24, 72, 144, 216];
const BOOLEANS = [false, true];

function formatClockOffset(hours: number): string {
  if (hours === 0) return "Now";
  return hours <= 24 ? `+${hours} h` : `+${hours / 24} days`;
}

interface WatchControlsProps {
  settings: WatchSettings;
  onChange: (changes: Partial<WatchSettings>) => void;
  /** Of the place on the watch, so that the controls follow the delivered document. */
  formatOptions: FormatOptions | undefined;
}

export function WatchControls({ settings, onChange, formatOptions }: WatchControlsProps) {
  return (
    <View style={styles.controls}>
      <Choice
        label="Watch clock"
        options={CLOCK_OFFSETS_HOURS}
        value={settings.clockOffsetHours}
        onChange={(clockOffsetHours) => onChange({ clockOffsetHours })}
        getOptionLabel={formatClockOffset}
      />
      <Choice
        label="iPhone"
        options={BOOLEANS}
        value={settings.lastSyncTime !== undefined}
        onChange={(isUnreachable) =>
          onChange({ lastSyncTime: isUnreachable ? Date.now() : undefined })
        }
        getOptionLabel={(isUnreachable) => (isUnreachable ? "Unreachable" : "Reachable")}
      />
      <Choice<UnitSystem>
        label="iPhone units"
        options={UNIT_SYSTEMS}
        value={formatOptions?.tempUnit === "F" ? "imperial" : "metric"}
        onChange={(system) => sendPreferenceChanges(UNITS_BY_SYSTEM[system])}
        getOptionLabel={(system) => (system === "metric" ? "Metric" : "Imperial")}
      />
      <Choice
        label="iPhone time"
        options={BOOLEANS}
        value={formatOptions?.clock24 ?? false}
        onChange={(clock24) => sendPreferenceChanges({ clock24 })}
        getOptionLabel={(clock24) => (clock24 ? "24-hour" : "12-hour")}
      />
      <Choice
        label="Case"
        options={WATCH_CASES}
        value={settings.watchCase}
        onChange={(watchCase) => onChange({ watchCase })}
        getOptionLabel={({ name }) => name}
      />
      <Choice
        label="Display"
        options={BOOLEANS}
        value={settings.isDimmed}
        onChange={(isDimmed) => onChange({ isDimmed })}
        getOptionLabel={(isDimmed) => (isDimmed ? "Always on" : "Active")}
      />
      <Choice
        label="Watch face"
        options={BOOLEANS}
        value={settings.isTinted}
        onChange={(isTinted) => onChange({ isTinted })}
        getOptionLabel={(isTinted) => (isTinted ? "Tinted" : "Full color")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xl },
});
