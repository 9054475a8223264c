import tokens from "./tokens.json";

// tailwind.config.js reads the same file.
export const { colors, fontFamilies, radii, overlayShadow, formMaxWidth, motionDuration } = tokens;

export type ColorName = keyof typeof colors;
