import closeIcon from "@iconify-icons/ic/baseline-close";
import selectIcon from "@iconify-icons/ic/baseline-unfold-more";
import { useState } from "react";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ButtonRow } from "../ButtonRow";
import { Screen } from "../Screen";
import { AppModal } from "./AppModal";
import { OptionButton } from "./OptionButton";
import type { RadioOption } from "./RadioField";

interface SelectFieldProps<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the selected option in one row, and the whole list on a screen of its own. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const closeList = () => setIsOpen(false);

  function handleSelect(nextValue: Value) {
    closeList();
    onChange(nextValue);
  }

  return (
    <>
      <ButtonRow
        label={label}
        title={selectedOption?.label ?? ""}
        icon={selectIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppModal label={label} onClose={closeList}>
          {/* A modal is a separate native window, with its own insets. */}
          <SafeAreaProvider>
            <Screen
              title={`Choose ${label.toLowerCase()}`}
              hasBackButton={false}
              headerAction={{ icon: closeIcon, label: "Close", onPress: closeList }}
            >
              <View role="radiogroup" aria-label={label}>
                {options.map((option) => (
                  <OptionButton
                    key={option.value}
                    label={option.label}
                    description={option.description}
                    isSelected={option === selectedOption}
                    onPress={() => handleSelect(option.value)}
                  />
                ))}
              </View>
            </Screen>
          </SafeAreaProvider>
        </AppModal>
      )}
    </>
  );
}
