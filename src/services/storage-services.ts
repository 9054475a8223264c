import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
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
    writeFile(fileName, text) {
      if (!directory.exists) directory.create();
      getFile(fileName).write(text);
    },
    renameFile: (fileName, newFileName) => getFile(fileName).rename(newFileName),
    deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}

async function pickFile(): Promise<PickedFile | undefined> {
  // Mail and messaging apps often save JSON under a generic media type, so the picker does not filter by type.
  const { assets } = await getDocumentAsync();
  if (!assets?.[0]) return undefined;
  const file = new File(assets[0].uri);
  return { size: file.size, readText: () => file.text() };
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
