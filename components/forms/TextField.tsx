import { Input, InputField } from "@gluestack-ui/themed";
import { View, type TextInputProps } from "react-native";
import { MAX_FONT_SCALE } from "../AppText";
import { COLORS, FONT_FAMILY, MIN_TOUCH_SIZE, TEXT_STYLES } from "../theme";
import { ErrorMessage } from "./ErrorMessage";
import { FieldLabel } from "./FieldLabel";

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...inputProps }: TextFieldProps) {
  return (
    <View>
      <FieldLabel label={label} />
      <Input variant="underlined" height="auto" isInvalid={errorMessage !== undefined}>
        <InputField
          aria-label={label}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="while-editing"
          keyboardAppearance="dark"
          selectionColor={COLORS.accent}
          minHeight={MIN_TOUCH_SIZE}
          minWidth={0}
          fontFamily={FONT_FAMILY}
          fontSize={TEXT_STYLES.title.fontSize}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
        />
      </Input>
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
    </View>
  );
}
