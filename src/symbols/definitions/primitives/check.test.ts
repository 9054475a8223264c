import { getDistance } from "@/geometry/point";
import { buildArtwork } from "../artwork";
import { convertPathToSegments } from "../path-data";
import { CHECK_ELEMENT, drawBypass, drawCheckSeat } from "./check";
import { drawInline } from "./inline";

/** Without the ball, the outline consists of the two arms of the seat. */
const SEAT_ELEMENT = { ...CHECK_ELEMENT, drawing: drawCheckSeat() };

function getSeatPoints(drawing) {
  const [[armEnd, apex]] = convertPathToSegments(buildArtwork(drawing).outline);
  return { armEnd, apex };
}

test.each([
  { side: "top", x: 0, y: -40 },
  { side: "right", x: 40, y: 0 },
  { side: "bottom", x: 0, y: 40 },
  { side: "left", x: -40, y: 0 },
])("the apex of a check's seat faces an inlet on the $side", ({ x, y }) => {
  const { armEnd, apex } = getSeatPoints(drawInline(SEAT_ELEMENT, [x, y], [-x, -y]));

  expect(getDistance(apex, { x, y })).toBeLessThan(getDistance(armEnd, { x, y }));
});

test.each([40, -40])("a bypass check is free from its inlet at y = %d", (inletY) => {
  const { armEnd, apex } = getSeatPoints(drawBypass(SEAT_ELEMENT, 50, inletY));

  expect(Math.abs(apex.y - inletY)).toBeLessThan(Math.abs(armEnd.y - inletY));
});

test("the inlet line of a check ends at the apex of its seat", () => {
  const drawing = drawInline(SEAT_ELEMENT, [0, 40], [0, -40]);

  const [inletLine] = convertPathToSegments(buildArtwork(drawing).working);

  expect(inletLine).toEqual([{ x: 0, y: 40 }, getSeatPoints(drawing).apex]);
});
