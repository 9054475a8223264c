import Svg, { Circle, Path, Rect } from "react-native-svg";
import { colors } from "@/theme/tokens";

/** The Portline logo: a pump symbol on the accent color. */
export function AppMark({ size }: { readonly size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Rect width={32} height={32} rx={8} fill={colors.accent} />
      <Circle cx={16} cy={16} r={9} fill="none" stroke={colors.foreground} strokeWidth={2} />
      <Path d="M16 0V7M16 25V32" stroke={colors.foreground} strokeWidth={2} />
      <Path d="M16 8L20.5 16H11.5Z" fill={colors.foreground} />
    </Svg>
  );
}
