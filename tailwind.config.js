const { mapValues } = require("es-toolkit");
const tokens = require("./src/theme/tokens.json");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.tsx", "./src/**/*.{ts,tsx}", "./dev/*/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: tokens.colors,
      borderRadius: mapValues(tokens.radii, (radius) => `${radius}px`),
      fontFamily: tokens.fontFamilies,
      maxWidth: { form: `${tokens.formMaxWidth}px` },
    },
  },
};
