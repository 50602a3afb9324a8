import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { TextButton } from "./TextButton";

interface ErrorScreenProps {
  title: string;
  onRetry: () => void;
}

export function ErrorScreen({ title, onRetry }: ErrorScreenProps) {
  return (
    <Screen title="Ebbsky" hasBackButton={false}>
      <EmptyState title={title} description="Your places and settings are untouched.">
        <TextButton label="Try again" color="accent" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
