import { range } from "es-toolkit";
import { getSymbolDefinition } from "@/symbols/library";
import { formatPortGroups, traceConnectedPorts } from "@test/artwork-tracing";
import { convertPathToSegments } from "../path-data";

const THROUGH_PASSAGES = { A: ["A1", "VALVE_A1"], P: ["P", "VALVE_P1"], T: ["T", "VALVE_T1"], B: ["B1", "VALVE_B1"] };

function traceWorkingLines(key) {
  const { ports, artwork } = getSymbolDefinition(key);
  return traceConnectedPorts(ports, convertPathToSegments(artwork.working), artwork.junctions);
}

function listWorkPassages(stations) {
  return stations.flatMap((station) =>
    ["A", "B"].map((letter) => [`${letter}${station}`, `VALVE_${letter}${station}`]),
  );
}

test.each([1, 2, 3, 4, 5, 6])("a parallel manifold connects all %i valve faces to both galleries", (stationCount) => {
  const stations = range(1, stationCount + 1);
  const galleries = ["P", "T"].map((letter) => [
    letter,
    `${letter}2`,
    ...stations.map((station) => `VALVE_${letter}${station}`),
  ]);

  expect(traceWorkingLines(`manifold-parallel-${stationCount}`)).toEqual(
    formatPortGroups([...galleries, ...listWorkPassages(stations)]),
  );
});

test.each([2, 3, 4, 5, 6])("a series manifold of %i stations connects each T to the next P", (stationCount) => {
  const stations = range(1, stationCount + 1);
  const links = stations.map((station) => [
    `VALVE_T${station}`,
    station < stationCount ? `VALVE_P${station + 1}` : "T",
  ]);

  expect(traceWorkingLines(`manifold-series-${stationCount}`)).toEqual(
    formatPortGroups([["P", "VALVE_P1"], ...links, ...listWorkPassages(stations)]),
  );
});

test.each([
  ["subplate", "APTB"],
  ["subplate-relief", "APTB"],
  ["sandwich-relief", "APTB"],
  ["sandwich-meter-out", "APTB"],
  ["sandwich-meter-in", "APTB"],
  ["sandwich-crossover-relief", "APTB"],
  ["sandwich-port-relief", "APTB"],
  ["sandwich-pilot-check", "PT"],
  ["sandwich-counterbalance", "PT"],
  ["sandwich-reducing", "ATB"],
  ["sandwich-check", "ATB"],
])("in %s, exactly the passages %s run through without a check or a pressure valve", (key, passages) => {
  expect(traceWorkingLines(key)).toEqual(formatPortGroups([...passages].map((passage) => THROUGH_PASSAGES[passage])));
});

test.each([
  ["plate-cover", []],
  ["plate-cover-series", ["P T"]],
  ["plate-crossover", ["A1 P", "B1 T"]],
  ["header-3", ["A1 A2 A3 P P2"]],
])("%s connects the ports %j", (key, expectedGroups) => {
  expect(traceWorkingLines(key)).toEqual(expectedGroups);
});
