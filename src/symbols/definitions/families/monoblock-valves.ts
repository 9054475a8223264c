import { range } from "es-toolkit";
import type { SymbolDefinition } from "@/symbols/types";
import { createBranchPaths } from "../behaviors";
import { definePort, defineSymbol, type PortSource, type SymbolSource } from "../define-symbol";
import type { Drawing } from "../drawing/elements";
import { drawJunctions, drawPath, drawRectangle } from "../drawing/shapes";
import { translateDrawing } from "../drawing/transforms";
import { CHECK_ELEMENT } from "../primitives/check";
import { drawInline } from "../primitives/inline";
import { drawLever } from "../primitives/operators";
import { drawReliefBranch } from "../primitives/relief-branch";
import { drawOperatedSpool, drawSpoolValve } from "../primitives/spool-valve";
import { createCenteredEnd, getOperator } from "../spools/operator-list";
import { getSpool } from "../spools/spool-list";

const SECTION_PITCH = 100;
const BYPASS_X = -20;
const LEVER_CLEARANCE_X = -150;
/** Offsets of the work lines from the axis of their spool. */
const WORK_LINE_Y = { A: -50, B: -30 };

/** The x coordinates of the vertical galleries, which clear the operators. */
interface Galleries {
  readonly pressureX: number;
  readonly tankX: number;
}

/** The lines of one section, around a spool at the origin. They continue up to the section above. */
function drawSectionLines({ pressureX, tankX }: Galleries, isTopSection: boolean): Drawing {
  const galleryExtensions = [
    drawPath(`M${pressureX} 36 V-40 M${tankX} 30 V-40`, "working"),
    drawJunctions([pressureX, 36], [tankX, 30]),
  ];
  return [
    drawPath(`M${BYPASS_X} 60 V20 M${BYPASS_X} -20 V-40`, "working"),
    drawPath(`M${pressureX} 60 V36 H-80 M-40 36 H0 V20`, "working"),
    drawInline(CHECK_ELEMENT, [-80, 36], [-40, 36]),
    drawPath(`M20 20 V30 H${tankX} V60`, "working"),
    drawPath(`M0 -20 V${WORK_LINE_Y.A} H${tankX + 20} M20 -20 V${WORK_LINE_Y.B} H${tankX + 20}`, "working"),
    isTopSection ? [] : galleryExtensions,
  ];
}

/** A parallel circuit with one relief. `spools` lists the sections from the inlet upward. */
function createMonoblock(
  spools: readonly Drawing[],
  galleries: Galleries,
): Pick<SymbolSource, "category" | "ports" | "behavior" | "drawing"> {
  const { pressureX, tankX } = galleries;
  const topIndex = spools.length - 1;
  const getSectionY = (index: number) => (topIndex / 2 - index) * SECTION_PITCH;
  const inletY = getSectionY(0) + 60;
  const top = getSectionY(topIndex) - 70;
  const right = tankX + 20;
  const bottom = inletY + 80;

  function defineWorkPort(letter: "A" | "B", index: number): PortSource {
    const label = spools.length === 1 ? letter : `${letter}${index + 1}`;
    const y = getSectionY(index) + WORK_LINE_Y[letter];
    return definePort(index === 0 ? letter : label, [label, label], [right, y], [right + 20, y]);
  }

  const workPorts = range(topIndex, -1, -1).flatMap((index) => [
    defineWorkPort("A", index),
    defineWorkPort("B", index),
  ]);
  return {
    category: "directionalValve",
    ports: [
      definePort("P", ["P", "IN"], [BYPASS_X, inletY], [BYPASS_X, bottom + 20]),
      definePort("T", ["T", "OUT"], [tankX, inletY], [tankX, bottom + 20]),
      definePort("N", ["N", "PB"], [BYPASS_X, top + 30], [BYPASS_X, top - 20]),
      ...workPorts,
    ],
    behavior: {
      paths: {
        relief: [["P", "T"]],
        switched: [["P", "N"], ...workPorts.flatMap(({ port }) => createBranchPaths(port.id, ["P", "T"]))],
      },
      // Without a power beyond sleeve, N is plugged and the bypass discharges into T.
      roles: { optional: ["N"] },
    },
    drawing: [
      drawRectangle([Math.min(pressureX - 20, LEVER_CLEARANCE_X), top], [right, bottom]),
      spools.map((spool, index) =>
        translateDrawing([spool, drawSectionLines(galleries, index === topIndex)], [0, getSectionY(index)]),
      ),
      drawPath(`M${BYPASS_X} ${inletY + 5} H${pressureX} V${inletY}`, "working"),
      drawJunctions([BYPASS_X, inletY + 5]),
      drawReliefBranch({ inletX: BYPASS_X, outletX: tankX, y: inletY + 30 }),
    ],
  };
}

function createLeverMonoblock(spoolCount: number) {
  const spools = range(spoolCount).map(() => drawSpoolValve("6-3-open-center", "lever-centered"));
  return createMonoblock(spools, { pressureX: spoolCount === 1 ? -90 : LEVER_CLEARANCE_X, tankX: 130 });
}

function defineValveBank(spoolCount: number): SymbolDefinition {
  return defineSymbol({
    key: `valve-monoblock-${spoolCount}`,
    name: `valve, monoblock, ${spoolCount} spools`,
    aliases: [`${spoolCount} spool`, `${spoolCount} bank`, "sectional valve", "valve bank", "power beyond"],
    ...createLeverMonoblock(spoolCount),
  });
}

function defineLoaderValve(): SymbolDefinition {
  const left = createCenteredEnd();
  const boomSpool = drawOperatedSpool(getSpool("6-4-float"), { ...getOperator("lever-float-detent"), left });
  const bucketSpool = drawOperatedSpool(getSpool("6-3-open-center"), { ...getOperator("lever-centered"), left });
  const monoblock = createMonoblock([boomSpool, bucketSpool], { pressureX: -180, tankX: 210 });
  const joystick = [
    drawPath("M-90 -45 H-135 V65 H-90 M-90 -35 H-125 V55 H-90"),
    translateDrawing(drawLever(15), [-135, 30]),
  ];
  return defineSymbol({
    key: "valve-loader",
    name: "valve, loader joystick, with float",
    aliases: ["front end loader", "2 spool joystick", "boom and bucket"],
    ...monoblock,
    drawing: [monoblock.drawing, joystick],
  });
}

export const MONOBLOCK_VALVES = [
  defineSymbol({
    key: "valve-monoblock-1",
    name: "valve, monoblock, 1 spool",
    aliases: ["single spool", "control valve", "open center", "power beyond"],
    ...createLeverMonoblock(1),
  }),
  ...[2, 3, 4].map(defineValveBank),
  defineLoaderValve(),
];
