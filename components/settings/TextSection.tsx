import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../AppText";

interface TextSectionProps {
  title: string;
  text: string;
  children?: ReactNode;
}

export function TextSection({ title, text, children }: TextSectionProps) {
  return (
    <View>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{text}</AppText>
      {children}
    </View>
  );
}
