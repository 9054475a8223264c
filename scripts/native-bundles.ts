// Reads the output of `npm run export:native`.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

const EXPORT_DIRECTORY = "dist";

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({ fileMetadata: z.object({ ios: platformSchema, android: platformSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, "utf8"));
}

/** `sources` holds the paths in the bundle's source map. */
export function listNativeBundles() {
  const { fileMetadata } = metadataSchema.parse(readJson(join(EXPORT_DIRECTORY, "metadata.json")));
  return Object.entries(fileMetadata).map(([platform, { bundle }]) => {
    const path = join(EXPORT_DIRECTORY, bundle);
    return { platform, path, sources: sourceMapSchema.parse(readJson(`${path}.map`)).sources };
  });
}
