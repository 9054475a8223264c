import { Text, type TextProps } from "react-native";
import { type ColorName, colors } from "@/theme/tokens";

/** The layouts hold up to this multiple of the default text size. */
export const MAX_FONT_SCALE = 1.3;

const VARIANT_CLASSES = {
  display: "font-interfaceBold text-[28px] leading-[34px]",
  title: "font-interfaceBold text-[22px] leading-[28px]",
  heading: "font-interfaceSemibold text-[18px] leading-[24px]",
  body: "font-interfaceRegular text-[16px] leading-[22px]",
  bodyStrong: "font-interfaceSemibold text-[16px] leading-[22px]",
  detail: "font-interfaceRegular text-[14px] leading-[20px]",
  label: "font-interfaceSemibold text-[14px] leading-[20px]",
  caption: "font-interfaceRegular text-[12px] leading-[16px]",
  captionStrong: "font-interfaceSemibold text-[12px] leading-[16px]",
  /** At MAX_FONT_SCALE, the five tool labels still fit a 320-point screen. */
  iconLabel: "font-interfaceSemibold text-[11px] leading-[14px]",
};

interface TypographyProps extends TextProps {
  readonly variant?: keyof typeof VARIANT_CLASSES;
  readonly color?: ColorName;
}

export function Typography({
  variant = "body",
  color = "foreground",
  className = "",
  style,
  ...props
}: TypographyProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
