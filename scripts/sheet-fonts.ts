import { readFileSync } from "node:fs";
import type { FontWeight } from "@/text/measure-text";

const FONT_MODULES: Record<FontWeight, string> = {
  regular: "@expo-google-fonts/roboto-condensed/400Regular/RobotoCondensed_400Regular.ttf",
  bold: "@expo-google-fonts/roboto-condensed/700Bold/RobotoCondensed_700Bold.ttf",
};

export function getSheetFontPath(fontWeight: FontWeight): string {
  return require.resolve(FONT_MODULES[fontWeight]);
}

export function readSheetFont(fontWeight: FontWeight): Buffer {
  return readFileSync(getSheetFontPath(fontWeight));
}

export function readBase64SheetFonts(): Record<FontWeight, string> {
  return { regular: readSheetFont("regular").toString("base64"), bold: readSheetFont("bold").toString("base64") };
}
