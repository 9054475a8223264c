import type { FileStore, KeyValueStore } from "@/persistence/storage-types";
import type { StorageServices } from "@/services/storage-services";

export function throwIoError(): never {
  throw new Error("Injected I/O error.");
}

export function createFakeFileStore(): FileStore {
  const files = new Map<string, { text: string; modifiedAt: number }>();
  let writeCount = 0;

  function getFile(fileName: string) {
    const file = files.get(fileName);
    if (!file) throw new Error(`The file "${fileName}" does not exist.`);
    return file;
  }

  return {
    listFileNames: () => [...files.keys()],
    getFileInfo(fileName) {
      const file = files.get(fileName);
      return file && { size: Buffer.byteLength(file.text), modifiedAt: file.modifiedAt };
    },
    readFile: (fileName) => getFile(fileName).text,
    writeFile: (fileName, ...chunks) => void files.set(fileName, { text: chunks.join(""), modifiedAt: ++writeCount }),
    renameFile(fileName, newFileName) {
      if (files.has(newFileName)) throw new Error(`The file "${newFileName}" already exists.`);
      files.set(newFileName, getFile(fileName));
      files.delete(fileName);
    },
    deleteFile: (fileName) => void files.delete(fileName),
  };
}

export function createFakeKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/** In-memory storage. Inject a failure or a picked file with `jest.spyOn`. */
export function createFakeStorageServices(): StorageServices {
  return {
    keyValueStore: createFakeKeyValueStore(),
    projectFiles: createFakeFileStore(),
    thumbnailFiles: createFakeFileStore(),
    pickFile: async () => undefined,
  };
}
