import AsyncStorage from "@react-native-async-storage/async-storage";
import { attempt } from "es-toolkit";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import type { StorageBackends } from "@/persistence/project-storage";
import type { FileStore } from "@/persistence/storage-types";

export interface PickedFile {
  /** In bytes. */
  readonly size: number;
  readonly readText: () => Promise<string>;
}

export interface StorageServices extends StorageBackends {
  /** Opens the system file picker. Resolves to undefined when the user cancels. */
  readonly pickFile: () => Promise<PickedFile | undefined>;
}

/** Uses a handle because on iOS, `write` with `append` raises an Objective-C exception when the disk is full. */
function writeChunks(file: File, chunks: readonly string[]): void {
  if (!file.exists) file.create({ intermediates: true });
  const encoder = new TextEncoder();
  const handle = file.open(FileMode.Truncate);
  try {
    for (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
  } finally {
    handle.close();
  }
}

function createFileStore(directoryName: string): FileStore {
  const directory = new Directory(Paths.document, directoryName);
  const getFile = (fileName: string) => new File(directory, fileName);

  return {
    listFileNames: () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    getFileInfo(fileName) {
      const file = getFile(fileName);
      return file.exists ? { size: file.size, modifiedAt: file.lastModified ?? 0 } : undefined;
    },
    readFile: (fileName) => getFile(fileName).textSync(),
    writeFile: (fileName, ...chunks) => writeChunks(getFile(fileName), chunks),
    renameFile: (fileName, newFileName) => getFile(fileName).rename(newFileName),
    deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}

async function readPickedFile(file: File): Promise<string> {
  const text = await file.text();
  // On Android, `file` is the user's own document. On iOS it is a temporary copy, which the system deletes eventually
  // if this fails.
  if (Platform.OS === "ios") attempt(() => file.delete());
  return text;
}

async function pickFile(): Promise<PickedFile | undefined> {
  // Mail and messaging apps often save JSON under a generic media type, so the picker does not filter by type.
  // With copyToCacheDirectory, Android would copy a file of any size on the UI thread, and never delete the copy.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets?.[0]) return undefined;
  const file = new File(assets[0].uri);
  return { size: file.size, readText: () => readPickedFile(file) };
}

export function createStorageServices(): StorageServices {
  return {
    keyValueStore: AsyncStorage,
    projectFiles: createFileStore("projects"),
    // The system may empty the cache directory, and redrawing the thumbnails would read every project.
    thumbnailFiles: createFileStore("thumbnails"),
    pickFile,
  };
}
