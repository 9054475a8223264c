import { router } from "expo-router";
import Wrench from "lucide-react-native/icons/wrench";
import { Component, type PropsWithChildren, useEffect } from "react";
import { ActionButton } from "@/components/ActionButton";
import { MessageView } from "@/components/MessageView";
import { ScreenFrame } from "@/components/ScreenFrame";
import { useProjectsStore } from "@/store/AppStoresProvider";

export class RenderErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false }, () => router.replace("/"))} />;
  }
}

function RecoveryScreen({ onRestart }: { readonly onRestart: () => void }) {
  const flushSaves = useProjectsStore((state) => state.flushSaves);
  useEffect(() => {
    flushSaves();
  }, [flushSaves]);

  return (
    <ScreenFrame>
      <MessageView
        icon={Wrench}
        tone="warning"
        title="Something went wrong"
        message="Portline couldn't show this screen. Your edits are kept."
      >
        <ActionButton label="Back to projects" onPress={onRestart} />
      </MessageView>
    </ScreenFrame>
  );
}
