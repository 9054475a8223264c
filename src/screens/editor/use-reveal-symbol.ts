import { useCanvasRef, useWorkspaceStore } from "./WorkspaceProvider";

/** The returned function collapses the drawer, which would cover the canvas, and centers the symbol. */
export function useRevealSymbol(symbolId: string): () => void {
  const canvasRef = useCanvasRef();
  const setDrawerExpanded = useWorkspaceStore((state) => state.setDrawerExpanded);
  return () => {
    setDrawerExpanded(false);
    canvasRef.current?.revealSymbol(symbolId);
  };
}
