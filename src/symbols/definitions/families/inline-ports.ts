import { definePort, type PortLabels, type PortSource } from "../define-symbol";

/** IN at the bottom and OUT at the top, with stubs along the y axis from ±`stubY` to ±`portY`. */
export function defineUpwardPorts(
  inletLabels: PortLabels,
  outletLabels: PortLabels,
  stubY: number,
  portY: number,
): PortSource[] {
  return [
    definePort("IN", inletLabels, [0, stubY], [0, portY]),
    definePort("OUT", outletLabels, [0, -stubY], [0, -portY]),
  ];
}

export function defineInlineValvePorts(stubY: number, portY: number): PortSource[] {
  return defineUpwardPorts(["P", "IN"], ["A", "OUT"], stubY, portY);
}

/** The ports of a filter, a heat exchanger or a flow meter. */
export function defineConditionerPorts(stubY: number, portY: number): PortSource[] {
  return defineUpwardPorts(["A", "IN"], ["B", "OUT"], stubY, portY);
}

/** A valve that discharges to tank has its inlet at the top. */
export function defineReliefPorts(inletY = -50, outletY = 40): PortSource[] {
  return [
    definePort("IN", ["P", "IN"], [0, -20], [0, inletY]),
    definePort("OUT", ["T", "TANK"], [0, 20], [0, outletY]),
  ];
}

type StubExtent = readonly [stubY: number, portY: number];

/** The ports of two lines at ±`x`, with the valve side at the bottom and the load side at the top. */
export function defineDualLinePorts(
  x: number,
  [inletStubY, inletY]: StubExtent,
  [outletStubY, outletY]: StubExtent,
): PortSource[] {
  return [
    definePort("IN", ["A", "V1"], [-x, inletStubY], [-x, inletY]),
    definePort("IN2", ["B", "V2"], [x, inletStubY], [x, inletY]),
    definePort("OUT", ["A1", "C1"], [-x, outletStubY], [-x, outletY]),
    definePort("OUT2", ["B1", "C2"], [x, outletStubY], [x, outletY]),
  ];
}

/** One numbered outlet at the top for each value of `offsets`, from left to right. */
export function defineNumberedOutlets(offsets: readonly number[], [stubY, portY]: StubExtent): PortSource[] {
  return offsets.map((x, index) => {
    const number = index + 1;
    return definePort(index === 0 ? "OUT" : `OUT${number}`, [`A${number}`, `OUT${number}`], [x, stubY], [x, portY]);
  });
}
