import { toScreenBox } from "@/editor/camera";
import { getCenteredCamera, getFitCamera } from "@/editor/camera-framing";
import { createDrag } from "@/editor/drag-state";
import { findPositionInView, getPaletteGrabPoint } from "@/editor/new-symbol-position";
import { selectSymbols } from "@/editor/selection";
import { getLabeledBounds, getSelectionBox } from "@/editor/selection-geometry";
import { getVisibleArea, getVisibleBounds } from "@/editor/viewport";
import { type Box, containsPoint, getIntersectionBox, translateBox } from "@/geometry/box";
import { type Point, subtractPoints } from "@/geometry/point";
import { findSymbol, findSymbolLocation } from "@/project/lookup";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import { getActiveSheet } from "@/store/editor-store";
import { getActiveScene } from "./canvas-dependencies";
import type { CanvasModel } from "./use-canvas-model";

/** The canvas's interface for the controls around it. */
export interface CanvasController {
  readonly fitToDrawing: () => void;
  /** Opens the symbol's sheet, then centers and selects the symbol. */
  readonly revealSymbol: (symbolId: string) => void;
  /** Returns the visible part of a symbol in window coordinates, as it will be when any animation has ended. */
  readonly getSymbolWindowBox: (symbolId: string) => Box | undefined;
  readonly placeSymbolInView: (defKey: string) => void;
  /** Previews the symbol while `windowPoint` is over the visible part of the canvas. */
  readonly updatePaletteDrag: (defKey: string, windowPoint: Point) => void;
  /** Places the previewed symbol, if there is one, when `isDropped` is true. */
  readonly endPaletteDrag: (isDropped: boolean) => void;
}

/** `getWindowOrigin` returns the canvas's top-left corner in window coordinates. */
export function createCanvasController(model: CanvasModel, getWindowOrigin: () => Point): CanvasController {
  const { editor, interaction, cameraStore, dragStore, edits } = model;
  const { animateCamera } = cameraStore.getState();
  const { startDrag, updateDrag, commitDrag, cancelDrag } = dragStore.getState();
  const hasPaletteDrag = () => dragStore.getState().drag?.target.kind === "newSymbol";

  function endPaletteDrag(isDropped: boolean) {
    // The active drag may belong to another finger, on the canvas.
    if (!hasPaletteDrag()) return;
    if (isDropped) commitDrag();
    else cancelDrag();
  }

  return {
    fitToDrawing: () => animateCamera(({ viewport }) => getFitCamera(getActiveScene(editor.getState()), viewport)),

    revealSymbol(symbolId) {
      const location = findSymbolLocation(editor.getState().project, symbolId);
      if (!location) return;
      const { bounds } = getSymbolGeometry(location.symbol);
      editor.getState().selectSheet(location.sheetId);
      interaction.getState().setSelection(selectSymbols([symbolId]));
      animateCamera(({ camera, viewport }) => getCenteredCamera(camera, bounds, viewport));
    },

    getSymbolWindowBox(symbolId) {
      const { view } = cameraStore.getState();
      const symbol = findSymbol(getActiveSheet(editor.getState()), symbolId);
      const [bounds] = getLabeledBounds(getActiveScene(editor.getState()), symbol ? [symbol] : []);
      if (!view || !bounds) return undefined;
      const selectionBox = getSelectionBox(bounds, view.camera.zoom);
      const visibleBox = getIntersectionBox(toScreenBox(view.camera, selectionBox), getVisibleArea(view.viewport));
      return visibleBox && translateBox(visibleBox, getWindowOrigin());
    },

    placeSymbolInView(defKey) {
      const { view } = cameraStore.getState();
      if (!view) return;
      const state = editor.getState();
      const position = findPositionInView(getActiveSheet(state), getActiveScene(state), defKey, getVisibleBounds(view));
      edits.applyPlacement(defKey, position);
    },

    updatePaletteDrag(defKey, windowPoint) {
      const { view } = cameraStore.getState();
      const pointer = subtractPoints(windowPoint, getWindowOrigin());
      if (!view || !containsPoint(getVisibleArea(view.viewport), pointer)) {
        endPaletteDrag(false);
        return;
      }
      if (!hasPaletteDrag()) {
        startDrag(createDrag({ kind: "newSymbol", defKey }, getPaletteGrabPoint(defKey, view.camera.zoom)));
      }
      updateDrag(pointer);
    },

    endPaletteDrag,
  };
}
