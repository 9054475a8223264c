import { memoize } from "es-toolkit";
import { type HydraulicBehavior, PATH_KINDS, type PathKind, PORT_ROLES, type PortRole } from "@/symbols/behavior";
import { getSymbolDefinition } from "@/symbols/library";
import type { PortDefinition } from "@/symbols/types";

/** No trace follows a switched path, so the graph has no edges for them. They are most of a sheet's paths. */
export type EdgeKind = Exclude<PathKind, "switched">;

const EDGE_KINDS = PATH_KINDS.filter((kind) => kind !== "switched");

export interface PortModel {
  readonly definition: PortDefinition;
  readonly roles: readonly PortRole[];
}

interface DirectedPath {
  readonly kind: EdgeKind;
  readonly fromPortIndex: number;
  readonly toPortIndex: number;
}

/** A symbol definition's behavior, arranged for building a graph. */
interface SymbolModel {
  readonly behavior: HydraulicBehavior;
  readonly ports: readonly PortModel[];
  readonly paths: readonly DirectedPath[];
}

function listDirectedPaths({ paths = {} }: HydraulicBehavior, portIds: readonly string[]): DirectedPath[] {
  const directedPaths: DirectedPath[] = [];
  function addPath(kind: EdgeKind, fromPortId: string, toPortId: string): void {
    directedPaths.push({ kind, fromPortIndex: portIds.indexOf(fromPortId), toPortIndex: portIds.indexOf(toPortId) });
  }

  for (const kind of EDGE_KINDS) {
    for (const [fromPortId, toPortId] of paths[kind] ?? []) {
      addPath(kind, fromPortId, toPortId);
      if (kind !== "oneWay" && kind !== "relief") addPath(kind, toPortId, fromPortId);
    }
  }
  return directedPaths;
}

export const getSymbolModel = memoize((defKey: string): SymbolModel => {
  const { behavior, ports } = getSymbolDefinition(defKey);
  const portIds = ports.map(({ id }) => id);
  const getRoles = (portId: string) => PORT_ROLES.filter((role) => behavior.roles?.[role]?.includes(portId));
  return {
    behavior,
    ports: ports.map((definition) => ({ definition, roles: getRoles(definition.id) })),
    paths: listDirectedPaths(behavior, portIds),
  };
});
