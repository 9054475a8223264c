// Writes the app icon, the Android adaptive icon and the splash image to assets/.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { colors } from "@/theme/tokens";

const OUTPUT_DIRECTORY = join(__dirname, "../assets");
const IMAGE_SIZE = 1024;

/** Draws a pump on a line that runs through the whole 100-unit image, centered on the origin. */
function formatPump(scale: number): string {
  return `
    <g transform="scale(${scale})" stroke="${colors.foreground}" stroke-width="6" fill="none">
      <circle r="28"/>
      <path d="M0 -100V-28M0 28V100"/>
      <path d="M0 -27L14 -2H-14Z" fill="${colors.foreground}" stroke="none"/>
    </g>`;
}

function formatBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${colors.accent}"/>`;
}

const IMAGES = {
  "icon.png": formatBackground(0) + formatPump(1),
  // Android's mask shows the middle two thirds of an adaptive icon.
  "adaptive-icon.png": formatPump(2 / 3),
  "splash-icon.png": formatBackground(24) + formatPump(1),
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, content] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: "width", value: IMAGE_SIZE } }).render();
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), image.asPng());
}
