import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../AppText";
import { useAnnouncement } from "../useAnnouncement";

interface SearchNoticeProps {
  title: string;
  description: string;
  children?: ReactNode;
}

/** Announces `title`, because a screen reader's focus stays in the text field. */
export function SearchNotice({ title, description, children }: SearchNoticeProps) {
  useAnnouncement(title);
  return (
    <View role="status">
      <AppText variant="title">{title}</AppText>
      <AppText color="secondaryText">{description}</AppText>
      {children}
    </View>
  );
}
