import { AppText } from "../AppText";

/** Hidden from screen readers, because the control carries the same label. */
export function FieldLabel({ label }: { label: string }) {
  return (
    <AppText aria-hidden variant="label" color="secondaryText">
      {label}
    </AppText>
  );
}
