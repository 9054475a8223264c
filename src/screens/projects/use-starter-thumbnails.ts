import { useEffect, useState } from "react";
import { buildThumbnail, type Thumbnail } from "@/persistence/thumbnail";
import type { NewProjectFields } from "@/project/create-project";
import { useServices } from "@/services/services";
import { createStarterProject } from "@/starters/create-starter-project";
import { STARTERS } from "@/starters/starters";
import type { Starter } from "@/starters/types";

/** In milliseconds. Leaves time for a frame and for input between two thumbnails. */
const BUILD_INTERVAL = 16;

/** A thumbnail has neither text nor a page frame, so these values do not show. */
const PROJECT_FIELDS: NewProjectFields = { name: "", convention: "ISO", paperSize: "A4", orientation: "landscape" };

const thumbnailCache = new Map<Starter, Thumbnail | undefined>();

function buildStarterThumbnail(starter: Starter, createId: () => string): Thumbnail | undefined {
  const context = { createId, timestamp: new Date().toISOString() };
  return buildThumbnail(
    createStarterProject({ ...starter, sheets: starter.sheets.slice(0, 1) }, PROJECT_FIELDS, context),
  );
}

/** Returns the thumbnails built so far. Those of the first `starterCount` starters are built one at a time, and cached. */
export function useStarterThumbnails(starterCount: number): ReadonlyMap<Starter, Thumbnail | undefined> {
  const { createId } = useServices();
  const [thumbnails, setThumbnails] = useState(() => new Map(thumbnailCache));

  useEffect(() => {
    const starter = STARTERS.slice(0, starterCount).find((candidate) => !thumbnails.has(candidate));
    if (!starter) return undefined;
    const timeoutId = setTimeout(() => {
      thumbnailCache.set(starter, buildStarterThumbnail(starter, createId));
      setThumbnails(new Map(thumbnailCache));
    }, BUILD_INTERVAL);
    return () => clearTimeout(timeoutId);
  }, [thumbnails, starterCount, createId]);

  return thumbnails;
}
