import type { Project } from "@/project/types";
import { buildConnection, buildProject, buildSheet, buildSymbol } from "./builders";

/** Wider than any symbol, so that none overlap or touch. */
const SYMBOL_PITCH = 2000;

/**
 * A sheet as a netlist. `symbols` maps designators, which are also the ids, to a defKey or to symbol fields.
 * A line such as "P1.P V1.IN V2.P" connects its first port to each other port; it may end in "pilot" or "drain".
 */
export interface Netlist {
  symbols: Record<string, string | object>;
  lines: string[];
}

function buildLine(line: string) {
  const tokens = line.split(" ");
  const [firstPort, ...otherPorts] = tokens.filter((token) => token.includes("."));
  const lineType = tokens.find((token) => !token.includes(".")) ?? "working";
  return otherPorts.map((port) => buildConnection(firstPort, port, { lineType }));
}

export function buildCircuit(...netlists: Netlist[]): Project {
  const sheets = netlists.map(({ symbols, lines }, sheetIndex) =>
    buildSheet({
      id: `sheet-${sheetIndex + 1}`,
      symbols: Object.entries(symbols).map(([id, fields], index) =>
        buildSymbol({
          id,
          designator: id,
          x: index * SYMBOL_PITCH,
          y: SYMBOL_PITCH,
          ...(typeof fields === "string" ? { defKey: fields } : fields),
        }),
      ),
      connections: lines.flatMap(buildLine),
    }),
  );
  return buildProject({ sheets });
}

/** `remove` lists designators to delete and ports to disconnect. `symbols` and `lines` are then added. */
export function editNetlist(netlist: Netlist, { remove = [], symbols = {}, lines = [] }): Netlist {
  const isKept = (name: string) => !remove.includes(name) && !remove.includes(name.split(".")[0]);
  return {
    symbols: { ...Object.fromEntries(Object.entries(netlist.symbols).filter(([id]) => isKept(id))), ...symbols },
    lines: [...netlist.lines.map((line) => line.split(" ").filter(isKept).join(" ")), ...lines],
  };
}

export function swapPorts({ symbols, lines }: Netlist, firstPort: string, secondPort: string): Netlist {
  const replacements = { [firstPort]: secondPort, [secondPort]: firstPort };
  return { symbols, lines: lines.map((line) => line.replace(/\S+/g, (word) => replacements[word] ?? word)) };
}

/** Inserts a two-port symbol, designated X1, into the line at `port`. `nearPortId` is joined to `port`. */
export function insertSymbol(netlist: Netlist, port: string, defKey: string, [nearPortId, farPortId]: string[]) {
  return editNetlist(swapPorts(netlist, port, `X1.${farPortId}`), {
    symbols: { X1: defKey },
    lines: [`${port} X1.${nearPortId}`],
  });
}
