import { attempt, orderBy, sumBy, uniq } from "es-toolkit";
import type { Project, Sheet } from "@/project/types";
import { repairRoutes } from "@/routing/repair-routes";
import { parseEnvelope, serializeProjectChunks, validateProject } from "./project-file";
import type { FileStore } from "./storage-types";

const SLOTS = ["a", "b"] as const;
type Slot = (typeof SLOTS)[number];
const OTHER_SLOTS: Record<Slot, Slot> = { a: "b", b: "a" };

const PROJECT_ID_PATTERN = /^[\w-]{1,100}$/;
const SLOT_FILE_PATTERN = /^([\w-]{1,100})\.[ab]\.json$/;
const TOMBSTONE_PATTERN = /^([\w-]{1,100})\.deleted$/;

export type LoadFailure =
  | { readonly status: "notFound" | "unreadable" | "newerVersion" }
  /** An I/O error, which may be transient. `hasReadableSave` is true when the other slot is complete. */
  | { readonly status: "readFailed"; readonly hasReadableSave: boolean };

export type LoadResult =
  /** `isRecovered` is true when the other slot is damaged, so a later save may have been lost. */
  { readonly status: "loaded"; readonly project: Project; readonly isRecovered: boolean } | LoadFailure;

export interface LoadOptions {
  /** Treats a slot with an I/O error as damaged, although it may hold the latest save. */
  readonly ignoreReadErrors?: boolean;
}

interface NextWrite {
  readonly slot: Slot;
  readonly sequenceNumber: number;
}

const FIRST_WRITE: NextWrite = { slot: "a", sequenceNumber: 1 };

function getSlotFileName(projectId: string, slot: Slot): string {
  if (!PROJECT_ID_PATTERN.test(projectId)) throw new Error(`projectId "${projectId}" is not a valid file name.`);
  return `${projectId}.${slot}.json`;
}

function getTombstoneFileName(projectId: string): string {
  return `${projectId}.deleted`;
}

function addMissingRoutes(sheet: Sheet): Sheet {
  return sheet.connections.every((connection) => connection.route) ? sheet : repairRoutes(sheet);
}

/** Stores each project in two slot files. A save never writes to the slot that holds the latest valid save. */
export function createProjectRepository(files: FileStore) {
  const nextWrites = new Map<string, NextWrite>();

  function getSlotFiles(projectId: string) {
    return SLOTS.flatMap((slot) => {
      const fileName = getSlotFileName(projectId, slot);
      const fileInfo = files.getFileInfo(fileName);
      return fileInfo ? { slot, fileName, ...fileInfo } : [];
    });
  }

  function readSlots(projectId: string) {
    const slots = SLOTS.map((slot) => {
      const fileName = getSlotFileName(projectId, slot);
      const [readError, text] = attempt(() => files.getFileInfo(fileName) && files.readFile(fileName));
      return { slot, readError, envelope: typeof text === "string" ? parseEnvelope(text) : undefined };
    });
    const saves = slots.flatMap(({ slot, envelope }) => (envelope?.ok ? { slot, ...envelope } : []));
    return {
      savesNewestFirst: orderBy(saves, ["sequenceNumber"], ["desc"]),
      errorCodes: slots.flatMap(({ envelope }) => (envelope && !envelope.ok ? envelope.errorCode : [])),
      hasReadError: slots.some(({ readError }) => readError !== null),
    };
  }

  /** Changes no file. */
  function loadProject(projectId: string, { ignoreReadErrors = false }: LoadOptions = {}): LoadResult {
    // projectId can come from a deep link.
    if (!PROJECT_ID_PATTERN.test(projectId)) return { status: "notFound" };
    const [, tombstone] = attempt(() => files.getFileInfo(getTombstoneFileName(projectId)));
    if (tombstone) return { status: "notFound" };

    const { savesNewestFirst, errorCodes, hasReadError } = readSlots(projectId);
    if (errorCodes.includes("newerVersion")) return { status: "newerVersion" };
    if (hasReadError && !ignoreReadErrors)
      return { status: "readFailed", hasReadableSave: savesNewestFirst.length > 0 };

    let hasDamagedSlot = hasReadError || errorCodes.length > 0;
    for (const save of savesNewestFirst) {
      const result = validateProject(save);
      if (!result.ok) {
        hasDamagedSlot = true;
        continue;
      }
      nextWrites.set(projectId, { slot: OTHER_SLOTS[save.slot], sequenceNumber: save.sequenceNumber + 1 });
      // The id in the file name replaces the id in the contents, which therefore never becomes a path.
      const project = { ...result.project, id: projectId, sheets: result.project.sheets.map(addMissingRoutes) };
      return { status: "loaded", project, isRecovered: hasDamagedSlot };
    }
    return { status: hasDamagedSlot ? "unreadable" : "notFound" };
  }

  function getNextWrite(projectId: string): NextWrite {
    const nextWrite = nextWrites.get(projectId);
    if (nextWrite) return nextWrite;
    if (getSlotFiles(projectId).length > 0)
      throw new Error(`Project "${projectId}" must be loaded before it is saved.`);
    nextWrites.set(projectId, FIRST_WRITE);
    return FIRST_WRITE;
  }

  /** Throws when the write fails; the next call then writes to the same slot. */
  function saveProject(project: Project): void {
    const { slot, sequenceNumber } = getNextWrite(project.id);
    const fileName = getSlotFileName(project.id, slot);
    const chunks = serializeProjectChunks(project, sequenceNumber);
    files.writeFile(fileName, ...chunks);
    // After an undetected short write, the next save would overwrite the only valid slot.
    const size = files.getFileInfo(fileName)?.size ?? 0;
    const expectedSize = sumBy(chunks, (chunk) => chunk.length);
    if (size !== expectedSize) throw new Error(`"${fileName}" has ${size} bytes; expected ${expectedSize}.`);
    nextWrites.set(project.id, { slot: OTHER_SLOTS[slot], sequenceNumber: sequenceNumber + 1 });
  }

  /** Call after a load with `isRecovered`. Renames the damaged slot, so that it is neither overwritten nor reported again. */
  function quarantineDamagedSlot(projectId: string): void {
    const { slot, sequenceNumber } = getNextWrite(projectId);
    files.renameFile(getSlotFileName(projectId, slot), `${projectId}.damaged-${sequenceNumber}-${Date.now()}`);
  }

  function listProjectFileNames(projectId: string): string[] {
    return files
      .listFileNames()
      .filter((fileName) => fileName.startsWith(`${projectId}.`) && !TOMBSTONE_PATTERN.test(fileName));
  }

  /** A failure leaves the tombstone, so `listProjectIds` tries again. */
  function purgeProject(projectId: string): void {
    attempt(() => {
      for (const fileName of listProjectFileNames(projectId)) files.deleteFile(fileName);
      files.deleteFile(getTombstoneFileName(projectId));
    });
  }

  /** Commits with one rename, which is atomic and works on a full disk. When it throws, nothing has changed. */
  function deleteProject(projectId: string): void {
    const [fileName] = listProjectFileNames(projectId);
    if (fileName) files.renameFile(fileName, getTombstoneFileName(projectId));
    nextWrites.delete(projectId);
    purgeProject(projectId);
  }

  /** Also completes interrupted deletions. */
  function listProjectIds(): string[] {
    const fileNames = files.listFileNames();
    const matchIds = (pattern: RegExp) => uniq(fileNames.flatMap((fileName) => pattern.exec(fileName)?.[1] ?? []));
    const deletedIds = matchIds(TOMBSTONE_PATTERN);
    deletedIds.forEach(purgeProject);
    return matchIds(SLOT_FILE_PATTERN).filter((projectId) => !deletedIds.includes(projectId));
  }

  /** Returns a value that changes whenever a slot is written, without reading either. */
  function getFingerprint(projectId: string): string {
    return getSlotFiles(projectId)
      .map(({ slot, size, modifiedAt }) => `${slot}:${size}:${modifiedAt}`)
      .join();
  }

  return { listProjectIds, getFingerprint, loadProject, saveProject, quarantineDamagedSlot, deleteProject };
}

export type ProjectRepository = ReturnType<typeof createProjectRepository>;
