import AsyncStorage from "@react-native-async-storage/async-storage";
import { getDocumentAsync } from "expo-document-picker";
import type { FileStore } from "@/persistence/storage-types";
import type { PickedFile, StorageServices } from "@/services/storage-services";

/** Keeps each file in localStorage under "<directoryName>/<fileName>". Browsers limit the total to about 5 MB. */
function createLocalStorageFileStore(directoryName: string): FileStore {
  const keyPrefix = `${directoryName}/`;
  const getTimeKey = (fileName: string) => `modifiedAt:${keyPrefix}${fileName}`;

  function readFile(fileName: string): string {
    const text = localStorage.getItem(keyPrefix + fileName);
    if (text === null) throw new Error(`The file "${keyPrefix}${fileName}" does not exist.`);
    return text;
  }

  function writeFile(fileName: string, ...chunks: string[]): void {
    localStorage.setItem(keyPrefix + fileName, chunks.join(""));
    localStorage.setItem(getTimeKey(fileName), String(Date.now()));
  }

  function deleteFile(fileName: string): void {
    localStorage.removeItem(keyPrefix + fileName);
    localStorage.removeItem(getTimeKey(fileName));
  }

  return {
    listFileNames: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
    getFileInfo(fileName) {
      const text = localStorage.getItem(keyPrefix + fileName);
      if (text === null) return undefined;
      return { size: text.length, modifiedAt: Number(localStorage.getItem(getTimeKey(fileName))) };
    },
    readFile,
    writeFile,
    renameFile(fileName, newFileName) {
      const text = readFile(fileName);
      deleteFile(fileName);
      writeFile(newFileName, text);
    },
    deleteFile,
  };
}

async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file && { size: file.size, readText: () => file.text() };
}

export function createBrowserStorageServices(): StorageServices {
  return {
    keyValueStore: AsyncStorage,
    projectFiles: createLocalStorageFileStore("projects"),
    thumbnailFiles: createLocalStorageFileStore("thumbnails"),
    pickFile,
  };
}
