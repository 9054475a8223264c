import { createHash } from "node:crypto";
import pinnedPorts from "@test/fixtures/pinned-ports.json";
import { SYMBOL_LIBRARY } from "./library";

// This is a fixture and not a snapshot, so that `jest -u` cannot accept a change that breaks saved projects.
test("keys, port ids and port positions equal the pinned values", () => {
  const entries = SYMBOL_LIBRARY.symbols.map(({ key, ports }) => [
    key,
    ports.map(({ id, side, x, y }) => `${id} ${side} ${x} ${y}`).join(", "),
  ]);

  expect(Object.fromEntries(entries)).toEqual(pinnedPorts);
});

// A change to a shared primitive fails for each symbol that it affects. Inspect those before updating the snapshots.
test.each(SYMBOL_LIBRARY.symbols)("$key matches its snapshot", ({ bounds, artwork }) => {
  const digest = createHash("sha256").update(JSON.stringify(artwork)).digest("hex").slice(0, 12);

  expect(`${bounds.width} by ${bounds.height}, artwork ${digest}`).toMatchSnapshot();
});
