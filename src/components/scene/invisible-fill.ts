import { colors } from "@/theme/tokens";

/**
 * Props of a path that is only stroked. With fill="none", iOS first rasterizes the stroke as a clip mask, which is
 * slower and fades thin lines.
 */
export const INVISIBLE_FILL = { fill: colors.sheetBackground, fillOpacity: 0 };
