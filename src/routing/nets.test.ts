import { buildConnection } from "@test/builders";
import { findNets } from "./nets";

test("connections that share ports form one net, oldest first", () => {
  const connections = [buildConnection("a.P", "b.P"), buildConnection("c.P", "d.P"), buildConnection("d.P", "b.P")];

  expect(findNets({ connections })).toEqual([
    { connections, ports: ["a", "b", "c", "d"].map((symbolId) => ({ symbolId, portId: "P" })) },
  ]);
});

test("different ports of one symbol are in different nets", () => {
  const connections = [buildConnection("a.P", "b.P"), buildConnection("a.S", "b.S")];

  expect(findNets({ connections }).map((net) => net.connections)).toEqual([[connections[0]], [connections[1]]]);
});
