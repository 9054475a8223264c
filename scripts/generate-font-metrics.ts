import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { buildFontMetrics } from "./font-metrics";

const OUTPUT_PATH = join(__dirname, "../src/text/font-metrics.json");

writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildFontMetrics())}\n`);
