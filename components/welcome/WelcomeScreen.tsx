import { AppText } from "../AppText";
import { DISCLAIMER_TEXT } from "../disclaimer";
import { Screen } from "../Screen";
import { TextButton } from "../TextButton";

interface WelcomeScreenProps {
  onUseLocation: () => void;
  onSearch: () => void;
}

export function WelcomeScreen({ onUseLocation, onSearch }: WelcomeScreenProps) {
  return (
    <Screen title="Ebbsky" hasBackButton={false}>
      <AppText color="secondaryText">{DISCLAIMER_TEXT}</AppText>
      <TextButton label="Use my location" onPress={onUseLocation} />
      <TextButton label="Search a city" onPress={onSearch} />
    </Screen>
  );
}
