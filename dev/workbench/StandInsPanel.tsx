import { useEffect, useState } from "react";
import { CONDITION_CODES } from "@/almanac/weather/conditions";
import { AppText } from "@/components/AppText";
import { createControlClient } from "../providers/controlClient";
import {
  NOAA_FAULTS,
  WEATHERKIT_FAULTS,
  type ControlState,
  type ControlUpdate,
} from "../providers/controls";
import { Choice } from "./Choice";

const DELAYS_MS = [0, 3000, 12_000];
const TEMPERATURES_C = [null, -18, -0.3, 8, 22, 41];

// Both stand-ins and their control routes share one address.
const controlClient = createControlClient(process.env.EXPO_PUBLIC_NOAA_URL ?? "");

function formatDelay(delayMs: number): string {
  return delayMs === 0 ? "None" : `${delayMs / 1000} s`;
}

export default function StandInsPanel() {
  const [state, setState] = useState<ControlState | Error | null>(null);

  useEffect(() => {
    controlClient.getState().then(setState, setState);
  }, []);

  function updateControls(update: ControlUpdate) {
    controlClient.updateControls(update).then(setState, setState);
  }

  if (state === null) return null;
  if (state instanceof Error) {
    return <AppText role="alert">The stand-ins are unreachable: {state.message}</AppText>;
  }
  return (
    <>
      <AppText color="secondaryText">
        Changes apply to the app’s next request. Refresh on Forecast to make one.
      </AppText>
      <Choice
        label="Condition"
        options={[null, ...CONDITION_CODES]}
        value={state.weatherKit.conditionCode}
        getOptionLabel={(conditionCode) => conditionCode ?? "Auto"}
        onChange={(conditionCode) => updateControls({ weatherKit: { conditionCode } })}
      />
      <Choice
        label="Temperature"
        options={TEMPERATURES_C}
        value={state.weatherKit.tempC}
        getOptionLabel={(tempC) => (tempC === null ? "Auto" : `${tempC} °C`)}
        onChange={(tempC) => updateControls({ weatherKit: { tempC } })}
      />
      <Choice
        label="WeatherKit delay"
        options={DELAYS_MS}
        value={state.weatherKit.delayMs}
        getOptionLabel={formatDelay}
        onChange={(delayMs) => updateControls({ weatherKit: { delayMs } })}
      />
      <Choice
        label="WeatherKit fault"
        options={[null, ...WEATHERKIT_FAULTS]}
        value={state.weatherKit.fault}
        getOptionLabel={(fault) => fault ?? "None"}
        onChange={(fault) => updateControls({ weatherKit: { fault } })}
      />
      <Choice
        label="NOAA delay"
        options={DELAYS_MS}
        value={state.noaa.delayMs}
        getOptionLabel={formatDelay}
        onChange={(delayMs) => updateControls({ noaa: { delayMs } })}
      />
      <Choice
        label="NOAA fault"
        options={[null, ...NOAA_FAULTS]}
        value={state.noaa.fault}
        getOptionLabel={(fault) => fault ?? "None"}
        onChange={(fault) => updateControls({ noaa: { fault } })}
      />
    </>
  );
}
