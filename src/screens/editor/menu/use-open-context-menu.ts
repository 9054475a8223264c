import { useCanvasRef, useWorkspaceStore } from "../WorkspaceProvider";

/** The returned function opens a symbol's context menu from a control outside the canvas. */
export function useOpenContextMenu(): (symbolId: string) => void {
  const canvasRef = useCanvasRef();
  const openOverlay = useWorkspaceStore((state) => state.openOverlay);
  return (symbolId) => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    if (!canvas.getSymbolWindowBox(symbolId)) canvas.revealSymbol(symbolId);
    const anchorBox = canvas.getSymbolWindowBox(symbolId);
    if (anchorBox) openOverlay({ kind: "contextMenu", symbolId, anchorBox });
  };
}
