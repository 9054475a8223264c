import type { HydraulicBehavior } from "@/symbols/behavior";
import { definePort, defineSymbol } from "../define-symbol";
import type { Drawing } from "../drawing/elements";
import { drawJunctions, drawPath } from "../drawing/shapes";
import { createPlate, type Passage, PASSAGE_OFFSETS, PASSAGES, PLATE_VALVE_SCALE } from "../primitives/plate";
import { drawReliefBranch } from "../primitives/relief-branch";

function drawBlockedPassage(passage: Passage): Drawing {
  const x = PASSAGE_OFFSETS[passage];
  return [drawPath(`M${x} 20 V0`, "working"), drawPath(`M${x - 5} 0 h10`)];
}

function drawPassageLoop(first: Passage, second: Passage): Drawing {
  return drawPath(`M${PASSAGE_OFFSETS[first]} 20 V0 H${PASSAGE_OFFSETS[second]} V20`, "working");
}

function createCoverPlate(contents: Drawing, behavior: HydraulicBehavior) {
  return createPlate({ height: 40, hasValveFace: false, contents, behavior });
}

export const SUBPLATE = defineSymbol({
  key: "subplate",
  name: "subplate",
  aliases: ["d03", "d05", "cetop", "ng6", "ng10", "valve base"],
  ...createPlate({ height: 40, straightPassages: PASSAGES }),
});

const RELIEF_PLATE = createPlate({
  height: 100,
  straightPassages: PASSAGES,
  behavior: { paths: { relief: [["P", "T"]] }, roles: { optional: ["M"], gauge: ["M"] } },
  contents: [
    drawReliefBranch({ inletX: PASSAGE_OFFSETS.P, outletX: PASSAGE_OFFSETS.T, y: 0, scale: PLATE_VALVE_SCALE }),
    drawJunctions([PASSAGE_OFFSETS.P, -20]),
  ],
});

export const RELIEF_SUBPLATE = defineSymbol({
  key: "subplate-relief",
  name: "subplate, with relief",
  aliases: ["d03 with relief", "relief cavity", "third function base"],
  ...RELIEF_PLATE,
  ports: [...RELIEF_PLATE.ports, definePort("M", ["M", "G"], [PASSAGE_OFFSETS.P, -20], [-140, -20], "pilot")],
});

export const COVER_PLATES = [
  defineSymbol({
    key: "plate-cover",
    name: "plate, cover",
    aliases: ["blanking plate", "blank station", "block-off"],
    ...createCoverPlate(PASSAGES.map(drawBlockedPassage), { roles: { plug: ["A1", "P", "T", "B1"] } }),
  }),
  defineSymbol({
    key: "plate-cover-series",
    name: "plate, cover, pressure to tank",
    aliases: ["series cover", "p to t plate", "bypass plate"],
    ...createCoverPlate([drawBlockedPassage("A"), drawPassageLoop("P", "T"), drawBlockedPassage("B")], {
      paths: { open: [["P", "T"]] },
      roles: { plug: ["A1", "B1"] },
    }),
  }),
  defineSymbol({
    key: "plate-crossover",
    name: "plate, crossover",
    aliases: ["p to a and b to t", "connecting plate", "flushing plate"],
    ...createCoverPlate([drawPassageLoop("P", "A"), drawPassageLoop("B", "T")], {
      paths: {
        open: [
          ["P", "A1"],
          ["B1", "T"],
        ],
      },
    }),
  }),
];
