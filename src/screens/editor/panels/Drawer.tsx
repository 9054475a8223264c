import BottomSheet from "@gorhom/bottom-sheet";
import { type PropsWithChildren, useCallback, useMemo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useBackButton } from "@/hooks/use-back-button";
import { colors, motionDuration } from "@/theme/tokens";
import { useWorkspaceStore } from "../WorkspaceProvider";

/** The part of the handle that is inside the drawer's background. */
export const DRAWER_HANDLE_HEIGHT = 16;
/** The part above a collapsed drawer's background, which completes a 44-point touch target. */
const HANDLE_OVERHANG = 28;

const CLOSED_INDEX = -1;
const COLLAPSED_INDEX = 0;
const EXPANDED_INDEX = 1;
const ANIMATION_CONFIG = { duration: motionDuration };

interface DrawerProps extends PropsWithChildren {
  /** Includes DRAWER_HANDLE_HEIGHT. */
  readonly collapsedHeight: number;
  /** Lays `children` out for the expanded drawer even while it is collapsed. */
  readonly isContentExpanded?: boolean;
}

/** A panel at the bottom of its parent that expands to fill it. */
export function Drawer({ collapsedHeight, isContentExpanded = false, children }: DrawerProps) {
  const isExpanded = useWorkspaceStore((state) => state.isDrawerExpanded);
  const setExpanded = useWorkspaceStore((state) => state.setDrawerExpanded);
  const closePanel = useWorkspaceStore((state) => state.closePanel);
  const snapPoints = useMemo(() => [collapsedHeight + HANDLE_OVERHANG, "100%"], [collapsedHeight]);
  useBackButton(() => (isExpanded ? setExpanded(false) : closePanel()));

  // BottomSheet snaps to `index` again whenever one of its callbacks changes identity.
  const handleChange = useCallback(
    (index: number) => (index === CLOSED_INDEX ? closePanel() : setExpanded(index === EXPANDED_INDEX)),
    [closePanel, setExpanded],
  );

  return (
    <BottomSheet
      index={isExpanded ? EXPANDED_INDEX : COLLAPSED_INDEX}
      snapPoints={snapPoints}
      animationConfigs={ANIMATION_CONFIG}
      enableDynamicSizing={false}
      enablePanDownToClose
      // A vertical drag on the content belongs to a tile or a list.
      enableContentPanningGesture={false}
      // By default the content is one accessibility element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={DrawerHandle}
      backgroundComponent={DrawerBackground}
      onChange={handleChange}
    >
      <View
        testID="drawer-content"
        collapsable={false}
        style={[
          styles.content,
          isExpanded || isContentExpanded ? styles.expandedContent : { height: collapsedHeight - DRAWER_HANDLE_HEIGHT },
        ]}
      >
        {children}
      </View>
    </BottomSheet>
  );
}

function DrawerHandle() {
  const isExpanded = useWorkspaceStore((state) => state.isDrawerExpanded);
  const setExpanded = useWorkspaceStore((state) => state.setDrawerExpanded);
  return (
    <Pressable
      role="button"
      aria-label={isExpanded ? "Collapse panel" : "Expand panel"}
      onPress={() => setExpanded(!isExpanded)}
      className={`items-center pb-1 active:opacity-60 ${isExpanded ? "justify-center" : "justify-end"}`}
      style={styles.handle}
    >
      <View className="h-1 w-9 rounded-full bg-foregroundTertiary" />
    </Pressable>
  );
}

function DrawerBackground() {
  const isExpanded = useWorkspaceStore((state) => state.isDrawerExpanded);
  return <View pointerEvents="none" style={[styles.background, !isExpanded && styles.collapsedBackground]} />;
}

const styles = StyleSheet.create({
  handle: { height: HANDLE_OVERHANG + DRAWER_HANDLE_HEIGHT },
  // On Android, gesture-handler passes a touch through a view that has no background, here to the canvas.
  content: { backgroundColor: colors.panelBackground },
  expandedContent: { flex: 1 },
  background: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.panelBackground,
  },
  collapsedBackground: { top: HANDLE_OVERHANG, borderTopWidth: 1, borderColor: colors.outline },
});
