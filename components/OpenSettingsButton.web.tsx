import { AppText } from "./AppText";

/** A page cannot open the browser's settings, so this names them instead. */
export function OpenSettingsButton() {
  return (
    <AppText variant="label" color="secondaryText">
      You can change this in your browser’s site settings.
    </AppText>
  );
}
