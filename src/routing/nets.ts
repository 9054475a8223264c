import { partition } from "es-toolkit";
import type { Connection, PortReference, Sheet } from "@/project/types";

/** A set of ports joined by connections, blocked connections included. */
export interface Net {
  readonly ports: readonly PortReference[];
  /** Oldest first. */
  readonly connections: readonly Connection[];
}

/** An element of a union-find structure. */
interface PortNode {
  readonly port: PortReference;
  parent?: PortNode;
}

/** An edit compares two sheets. A cache keyed by identity would retain the nets of every sheet and history step. */
const MAX_CACHED_RESULT_COUNT = 2;

interface NetResult {
  readonly connections: readonly Connection[];
  readonly nets: readonly Net[];
}

/** Most recently used first. */
let cachedResults: NetResult[] = [];

function findRoot(node: PortNode): PortNode {
  let root = node;
  while (root.parent) {
    root.parent = root.parent.parent ?? root.parent;
    root = root.parent;
  }
  return root;
}

function groupConnections(connections: readonly Connection[]): Net[] {
  const nodes: PortNode[] = [];
  const nodesBySymbolId = new Map<string, PortNode[]>();

  function getNode(symbolId: string, portId: string): PortNode {
    const symbolNodes = nodesBySymbolId.get(symbolId) ?? [];
    const existingNode = symbolNodes.find(({ port }) => port.portId === portId);
    if (existingNode) return existingNode;
    const node = { port: { symbolId, portId }, parent: undefined };
    nodes.push(node);
    symbolNodes.push(node);
    nodesBySymbolId.set(symbolId, symbolNodes);
    return node;
  }

  const members = connections.map((connection) => {
    const fromRoot = findRoot(getNode(connection.fromSymbolId, connection.fromPortId));
    const toRoot = findRoot(getNode(connection.toSymbolId, connection.toPortId));
    if (fromRoot !== toRoot) toRoot.parent = fromRoot;
    return { connection, node: fromRoot };
  });

  const netsByRoot = new Map<PortNode, { ports: PortReference[]; connections: Connection[] }>();
  for (const { connection, node } of members) {
    const root = findRoot(node);
    const net = netsByRoot.get(root);
    if (net) net.connections.push(connection);
    else netsByRoot.set(root, { ports: [], connections: [connection] });
  }
  for (const node of nodes) netsByRoot.get(findRoot(node))?.ports.push(node.port);
  return [...netsByRoot.values()];
}

function hasSamePorts(first: Connection, second: Connection): boolean {
  return (
    first.fromSymbolId === second.fromSymbolId &&
    first.fromPortId === second.fromPortId &&
    first.toSymbolId === second.toSymbolId &&
    first.toPortId === second.toPortId
  );
}

/** Most edits change only routes. Returns undefined when `connections` join other ports than those of `previous`. */
function updateNets(previous: NetResult | undefined, connections: readonly Connection[]): Net[] | undefined {
  if (previous?.connections.length !== connections.length) return undefined;
  const replacements = new Map<Connection, Connection>();
  previous.connections.forEach((connection, index) => {
    const replacement = connections[index];
    if (replacement && replacement !== connection) replacements.set(connection, replacement);
  });
  if (![...replacements].every(([connection, replacement]) => hasSamePorts(connection, replacement))) return undefined;
  return previous.nets.map((net) => ({
    ports: net.ports,
    connections: net.connections.map((connection) => replacements.get(connection) ?? connection),
  }));
}

/** Returns the nets in the order of their oldest connections. A port without a connection is in no net. */
export function findNets({ connections }: Pick<Sheet, "connections">): readonly Net[] {
  const [[cachedResult], otherResults] = partition(cachedResults, (result) => result.connections === connections);
  const result = cachedResult ?? {
    connections,
    nets: updateNets(otherResults[0], connections) ?? groupConnections(connections),
  };
  cachedResults = [result, ...otherResults].slice(0, MAX_CACHED_RESULT_COUNT);
  return result.nets;
}
