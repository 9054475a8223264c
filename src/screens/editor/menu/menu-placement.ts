import { clamp } from "es-toolkit";
import { type Box, containsBox, getBoxCenter, type Size } from "@/geometry/box";

/** `list` has a row per action. The others have an icon above each label: in two rows, one row or one column. */
export type MenuLayout = "list" | "grid" | "row" | "column";

interface MenuPlacement {
  readonly layout: MenuLayout;
  readonly box: Box;
}

export const MENU_TITLE_HEIGHT = 32;
export const LIST_ITEM_HEIGHT = 44;
const LIST_WIDTH = 272;
const GRID_WIDTH = 304;
const ICON_ITEM_SIZE = { width: 74, height: 56 };
const BORDER_WIDTH = 1;
const ANCHOR_GAPS = [12, 2];

function getMenuSizes(itemCount: number, area: Box): [MenuLayout, Size][] {
  const frameHeight = MENU_TITLE_HEIGHT + 2 * BORDER_WIDTH;
  const rowWidth = Math.min(itemCount * ICON_ITEM_SIZE.width, area.width);
  const columnHeight = Math.min(itemCount * ICON_ITEM_SIZE.height + 2 * BORDER_WIDTH, area.height);
  return [
    ["list", { width: LIST_WIDTH, height: frameHeight + itemCount * LIST_ITEM_HEIGHT }],
    ["grid", { width: Math.min(GRID_WIDTH, area.width), height: frameHeight + 2 * ICON_ITEM_SIZE.height }],
    ["row", { width: rowWidth, height: frameHeight + ICON_ITEM_SIZE.height }],
    ["column", { width: ICON_ITEM_SIZE.width, height: columnHeight }],
  ];
}

function centerWithinArea(size: Size, anchorBox: Box, area: Box): Box {
  const center = getBoxCenter(anchorBox);
  return {
    ...size,
    x: clamp(center.x - size.width / 2, area.x, area.x + area.width - size.width),
    y: clamp(center.y - size.height / 2, area.y, area.y + area.height - size.height),
  };
}

/** Returns the boxes below, above, right of and left of `anchorBox`. */
function getAdjacentBoxes(centeredBox: Box, anchorBox: Box, gap: number): Box[] {
  return [
    { ...centeredBox, y: anchorBox.y + anchorBox.height + gap },
    { ...centeredBox, y: anchorBox.y - centeredBox.height - gap },
    { ...centeredBox, x: anchorBox.x + anchorBox.width + gap },
    { ...centeredBox, x: anchorBox.x - centeredBox.width - gap },
  ];
}

/**
 * Returns the largest layout that fits in `area` beside `anchorBox`. When a symbol fills the canvas, the row fits
 * over the portrait header and the column over the landscape tool bar.
 */
export function getMenuPlacement(itemCount: number, anchorBox: Box, area: Box): MenuPlacement {
  for (const [layout, size] of getMenuSizes(itemCount, area)) {
    const centeredBox = centerWithinArea(size, anchorBox, area);
    const candidates = ANCHOR_GAPS.flatMap((gap) => getAdjacentBoxes(centeredBox, anchorBox, gap));
    const box = candidates.find((candidate) => containsBox(area, candidate));
    if (box) return { layout, box };
  }
  return { layout: "row", box: { ...area, height: MENU_TITLE_HEIGHT + ICON_ITEM_SIZE.height + 2 * BORDER_WIDTH } };
}
