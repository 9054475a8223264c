import { InteractionStoreProvider } from "./canvas/InteractionStoreProvider";
import { EditorLayout } from "./EditorLayout";
import { OverlayHost } from "./OverlayHost";
import { WorkspaceProvider } from "./WorkspaceProvider";

export function EditorScreen() {
  return (
    <InteractionStoreProvider>
      <WorkspaceProvider>
        <EditorLayout />
        <OverlayHost />
      </WorkspaceProvider>
    </InteractionStoreProvider>
  );
}
