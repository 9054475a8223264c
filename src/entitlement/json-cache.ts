import { noop } from "es-toolkit";
import type { ZodType } from "zod";
import type { EntitlementStorage } from "./types";

/** One stored value that the app can work without: an unreadable value is absent, and a failed write is ignored. */
export function createJsonCache<Value>(storage: EntitlementStorage, key: string, schema: ZodType<Value>) {
  return {
    async readValue(): Promise<Value | undefined> {
      try {
        const text = await storage.getItem(key);
        return text === null ? undefined : schema.parse(JSON.parse(text));
      } catch {
        return undefined;
      }
    },
    writeValue: (value: Value): Promise<void> => storage.setItem(key, JSON.stringify(value)).catch(noop),
  };
}
