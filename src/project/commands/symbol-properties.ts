import { omit } from "es-toolkit";
import { getNextRotation, type Rotation } from "@/geometry/placement";
import { addPoints, type Point } from "@/geometry/point";
import { type EditResult, rejectEdit } from "../edit-result";
import { isWithinCoordinateLimits } from "../limits";
import { findSheet, findSymbol } from "../lookup";
import type { Project } from "../types";
import { type SymbolTarget, updateSymbol } from "./update";

const INVERSE_ROTATIONS: Record<Rotation, Rotation> = { 0: 0, 90: 270, 180: 180, 270: 90 };

/** Discards `labelOffset`, because the rotated symbol may cover that position. */
export function rotateSymbol(project: Project, target: SymbolTarget): EditResult {
  return updateSymbol(project, target, (symbol) => ({
    ...omit(symbol, ["labelOffset"]),
    rotation: getNextRotation(symbol.rotation),
  }));
}

/**
 * Mirrors left to right as seen on the sheet. A placement mirrors before it rotates, so the rotation is inverted.
 * Keeps `labelOffset`, so that mirroring twice restores the original.
 */
export function mirrorSymbol(project: Project, target: SymbolTarget): EditResult {
  return updateSymbol(project, target, ({ isMirrored, ...symbol }) => ({
    ...symbol,
    rotation: INVERSE_ROTATIONS[symbol.rotation],
    ...(!isMirrored && { isMirrored: true }),
  }));
}

/** `note` has passed `noteSchema`. */
export function setSymbolNote(project: Project, parameters: SymbolTarget & { note: string }): EditResult {
  return updateSymbol(project, parameters, (symbol) => ({ ...symbol, note: parameters.note }));
}

export function setLabelOffset(project: Project, parameters: SymbolTarget & { labelOffset: Point }): EditResult {
  const { sheetId, symbolId, labelOffset } = parameters;
  const sheet = findSheet(project, sheetId);
  const symbol = sheet && findSymbol(sheet, symbolId);
  if (!symbol) return rejectEdit("symbolNotFound");
  if (!isWithinCoordinateLimits(addPoints(symbol, labelOffset))) return rejectEdit("coordinateOutOfRange");
  return updateSymbol(project, parameters, () => ({ ...symbol, labelOffset }));
}
