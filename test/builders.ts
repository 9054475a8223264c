import type { Connection, Project, Sheet, SymbolInstance } from "@/project/types";

export const TIMESTAMP = "2027-01-09T12:00:00.000Z";

export function buildSymbol(overrides: Partial<SymbolInstance> = {}): SymbolInstance {
  return {
    id: "symbol-1",
    defKey: "pump-fixed",
    designator: "P1",
    x: 200,
    y: 200,
    rotation: 0,
    note: "",
    ...overrides,
  };
}

/** `from` and `to` have the form "symbolId.portId". */
export function buildConnection(from: string, to: string, overrides: Partial<Connection> = {}): Connection {
  const [fromSymbolId, fromPortId] = from.split(".");
  const [toSymbolId, toPortId] = to.split(".");
  const id = `${from}-${to}`;
  return { id, fromSymbolId, fromPortId, toSymbolId, toPortId, lineType: "working", bends: [], ...overrides };
}

export function buildSheet(overrides: Partial<Sheet> = {}): Sheet {
  return { id: "sheet-1", title: "", createdAt: TIMESTAMP, symbols: [], connections: [], ...overrides };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: "00000000-0000-4000-8000-000000000000",
    name: "Shop press",
    convention: "ISO",
    paperSize: "A4",
    orientation: "landscape",
    titleBlock: { jobName: "Shop press", jobNumber: "", customer: "", drawnBy: "", date: "2027-01-09", revision: "" },
    designatorCounters: {},
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    sheets: [buildSheet()],
    ...overrides,
  };
}

/** Returns a deterministic replacement for `randomUUID`. */
export function createIdGenerator() {
  let idCount = 0;
  return () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`;
}
