import { AppPressable, type AppPressableProps } from "./AppPressable";
import { AppText, type AppTextProps } from "./AppText";

interface TextButtonProps extends AppPressableProps, Pick<AppTextProps, "variant" | "color"> {
  label: string;
}

export function TextButton({ label, variant = "title", color, ...props }: TextButtonProps) {
  return (
    <AppPressable {...props}>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
}
