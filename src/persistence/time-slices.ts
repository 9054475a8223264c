import { delay } from "es-toolkit";

const TIME_SLICE_MILLISECONDS = 40;

/** Calls `processItem` for each item, and yields to the event loop between time slices so that input is handled. */
export async function processInTimeSlices<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  onYield?: () => void,
): Promise<void> {
  let sliceStartTime = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MILLISECONDS) {
      onYield?.();
      await delay(0);
      sliceStartTime = Date.now();
    }
    processItem(item);
  }
}
