import chevronIcon from "@iconify-icons/ic/baseline-chevron-right";
import { router, type Href } from "expo-router";
import { ButtonRow, type ButtonRowProps } from "./ButtonRow";

interface LinkRowProps extends Pick<ButtonRowProps, "label" | "title"> {
  href: Href;
}

/** A row that opens another screen. */
export function LinkRow({ href, ...props }: LinkRowProps) {
  return <ButtonRow {...props} icon={chevronIcon} onPress={() => router.navigate(href)} />;
}
