import type { SymbolDefinition } from "@/symbols/types";
import { definePort, defineSymbol, type PortSource } from "../define-symbol";
import { getEdgePoint, getSpoolEnds } from "../primitives/spool";
import { drawOperatedSpool } from "../primitives/spool-valve";
import { getOperator, type OperatorSource } from "../spools/operator-list";
import { SPOOLS } from "../spools/spool-list";
import { deriveSpoolPaths } from "../spools/spool-paths";
import type { LabeledSpoolPort, SpoolSource } from "../spools/spool-source";

function defineSpoolPort(port: LabeledSpoolPort): PortSource {
  return definePort(port.id, port.labels, getEdgePoint(port), [port.x, port.side === "top" ? -40 : 40]);
}

function defineCombination(spool: SpoolSource, operator: OperatorSource): SymbolDefinition {
  const { left, right } = getSpoolEnds(spool);
  const operatorPorts = operator.definePorts?.(left, right) ?? [];
  return defineSymbol({
    key: `valve-${spool.key}-${operator.key}`,
    category: "directionalValve",
    name: `${spool.name}, ${operator.name}`,
    aliases: [...spool.aliases, ...operator.aliases],
    combination: { spoolKey: spool.key, operatorKey: operator.key },
    ports: [...spool.ports.map(defineSpoolPort), ...operatorPorts],
    behavior: { paths: deriveSpoolPaths(spool), roles: operator.portRoles },
    drawing: drawOperatedSpool(spool, operator),
  });
}

export const SPOOL_VALVES = SPOOLS.flatMap((spool) =>
  spool.operatorKeys.map((operatorKey) => defineCombination(spool, getOperator(operatorKey))),
);
