import { getZoomedInCamera } from "@/editor/camera-framing";
import { createDrag, type Drag } from "@/editor/drag-state";
import { findDragTarget } from "@/editor/drag-target";
import type { TouchContext } from "@/editor/interaction";
import { findRepeatedTapAction, type HandledTap } from "@/editor/repeated-tap";
import { selectSymbols } from "@/editor/selection";
import { findLongPressSymbolId, findPressedSymbolId, getTapAction, type TapAction } from "@/editor/tap-action";
import { getVisibleBounds } from "@/editor/viewport";
import type { Point } from "@/geometry/point";
import { getSymbolGeometry } from "@/project/symbol-geometry";
import type { SymbolInstance } from "@/project/types";
import { getActiveSheet } from "@/store/editor-store";
import { getActiveScene } from "./canvas-dependencies";
import type { CanvasModel } from "./use-canvas-model";

interface TouchCallbacks {
  readonly onOpenSymbolMenu: (symbolId: string) => void;
  readonly onOpenTitleBlock: () => void;
  readonly onOpenLegend: () => void;
}

interface ActiveTouch {
  /** In sheet units. */
  readonly startPoint: Point;
  /** The drag that a movement starts. Absent when the touch pans. */
  readonly drag?: Drag;
  /** While it is false, the drag store's drag, if any, belongs to another finger, from the palette. */
  isDragging: boolean;
}

export type TouchHandlers = ReturnType<typeof createTouchHandlers>;

function getPortPrompt(symbol: SymbolInstance): string {
  return getSymbolGeometry(symbol).ports.length === 0
    ? `${symbol.designator} has no ports.`
    : `Tap a circled port on ${symbol.designator}.`;
}

/** Receives the gestures of one finger on the JavaScript thread. Each `sheetPoint` is in sheet units. */
export function createTouchHandlers(model: CanvasModel) {
  const { editor, interaction, notifications, cameraStore, dragStore, edits, touchValues } = model;
  const { startDrag, updateDrag, commitDrag, cancelDrag } = dragStore.getState();
  /** Undefined once a second finger or the context menu has taken over the touch. */
  let touch: ActiveTouch | undefined;
  let previousTap: HandledTap | undefined;
  let callbacks: TouchCallbacks | undefined;

  /** The callbacks change with each render, and the handlers must outlive a render that occurs during a touch. */
  function setCallbacks(nextCallbacks: TouchCallbacks) {
    callbacks = nextCallbacks;
  }

  function getTouchContext(): TouchContext {
    const { view, getLiveCamera } = cameraStore.getState();
    const scene = getActiveScene(editor.getState());
    return {
      sheet: getActiveSheet(editor.getState()),
      scene,
      interaction: interaction.getState(),
      zoom: getLiveCamera().zoom,
      visibleBounds: view ? getVisibleBounds(view) : scene.page,
    };
  }

  function beginTouch(sheetPoint: Point) {
    const target = findDragTarget(getTouchContext(), sheetPoint);
    touch = { startPoint: sheetPoint, drag: target && createDrag(target, sheetPoint), isDragging: false };
    touchValues.isPanTouch.set(!target);
  }

  function cancelTouch() {
    if (touch?.isDragging) cancelDrag();
    touch = undefined;
  }

  function moveTouch(screenPoint: Point) {
    if (!touch?.drag) return;
    if (!touch.isDragging) startDrag(touch.drag);
    touch.isDragging = true;
    updateDrag(screenPoint);
  }

  function endTouch() {
    if (touch?.isDragging) commitDrag();
  }

  function applyTapAction(action: TapAction, sheetPoint: Point) {
    switch (action.kind) {
      case "select":
        interaction.getState().setSelection(action.selection);
        break;
      case "zoomIn":
        cameraStore.getState().animateCamera(({ camera, viewport }) => getZoomedInCamera(camera, sheetPoint, viewport));
        break;
      case "rotate":
        edits.applyRotation(action.symbolId);
        break;
      case "connect":
        edits.dispatchConnectEvent(action.event);
        break;
      case "promptForPort":
        notifications.getState().showToast({ message: getPortPrompt(action.symbol), tone: "info" });
        break;
      case "openTitleBlock":
        callbacks?.onOpenTitleBlock();
        break;
      case "openLegend":
        callbacks?.onOpenLegend();
    }
  }

  function handleTap() {
    if (!touch) return;
    const context = getTouchContext();
    const tap = { point: touch.startPoint, time: Date.now() };
    const repeatedAction = previousTap && findRepeatedTapAction(context, tap, previousTap);
    const action = repeatedAction ?? getTapAction(context, tap.point);
    previousTap = { ...tap, action };
    applyTapAction(action, tap.point);
  }

  function openSymbolMenu(symbolId: string | undefined) {
    if (symbolId === undefined) return;
    cancelTouch();
    touchValues.isPanTouch.set(false);
    interaction.getState().setSelection(selectSymbols([symbolId]));
    callbacks?.onOpenSymbolMenu(symbolId);
  }

  function handleLongPress() {
    if (touch) openSymbolMenu(findLongPressSymbolId(getTouchContext(), touch.startPoint));
  }

  function handleRightClick(sheetPoint: Point) {
    openSymbolMenu(findPressedSymbolId(getTouchContext(), sheetPoint));
  }

  return { setCallbacks, beginTouch, moveTouch, endTouch, cancelTouch, handleTap, handleLongPress, handleRightClick };
}
