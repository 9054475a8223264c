import { chunk } from "es-toolkit";
import { useEffect } from "react";
import { Dimensions, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Typography } from "@/components/Typography";
import { type Box, expandBox, getBoxFromCorners } from "@/geometry/box";
import { useBackButton } from "@/hooks/use-back-button";
import { useEntranceProgress } from "@/hooks/use-entrance-progress";
import type { SymbolInstance } from "@/project/types";
import { getSymbolDefinition } from "@/symbols/library";
import { colors } from "@/theme/tokens";
import { ToolButton } from "../bars/ToolButton";
import { getMenuPlacement, LIST_ITEM_HEIGHT, MENU_TITLE_HEIGHT, type MenuLayout } from "./menu-placement";
import { type MenuItem, useMenuItems } from "./use-menu-items";

const SCREEN_MARGIN = 4;

interface ContextMenuProps {
  readonly symbol: SymbolInstance;
  /** The visible part of the symbol, in window coordinates. */
  readonly anchorBox: Box;
  readonly onClose: () => void;
}

export function ContextMenu({ symbol, anchorBox, onClose }: ContextMenuProps) {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const items = useMenuItems(symbol);
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useBackButton(onClose);

  // `anchorBox` is stale after the device rotates.
  useEffect(() => {
    const subscription = Dimensions.addEventListener("change", () => onClose());
    return () => subscription.remove();
  }, [onClose]);

  const safeArea = getBoxFromCorners({ x: left, y: top }, { x: width - right, y: height - bottom });
  const { layout, box } = getMenuPlacement(items.length, anchorBox, expandBox(safeArea, -SCREEN_MARGIN));
  const title = `${symbol.designator} · ${getSymbolDefinition(symbol.defKey).name}`;
  const buttons = items.map((item) => (
    <ContextMenuItem key={item.label} item={item} layout={layout} onClose={onClose} />
  ));

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        testID="menu-backdrop"
        onPress={() => onClose()}
        className="absolute inset-0"
        style={styles.backdrop}
      />
      <View
        role="menu"
        aria-label={title}
        className="absolute overflow-hidden rounded-card border border-outlineStrong bg-cardBackground"
        style={[styles.menu, { left: box.x, top: box.y, width: box.width, height: box.height }]}
      >
        {layout !== "column" && (
          <View className="justify-center px-4" style={{ height: MENU_TITLE_HEIGHT }}>
            <Typography variant="caption" color="foregroundSecondary" numberOfLines={1}>
              {title}
            </Typography>
          </View>
        )}
        {layout === "grid" ? (
          chunk(buttons, Math.ceil(buttons.length / 2)).map((rowButtons, rowIndex) => (
            <View key={rowIndex} className="flex-1 flex-row px-1">
              {rowButtons}
            </View>
          ))
        ) : (
          <ScrollView horizontal={layout === "row"} bounces={false} contentContainerClassName="grow">
            {buttons}
          </ScrollView>
        )}
      </View>
    </Animated.View>
  );
}

interface ContextMenuItemProps {
  readonly item: MenuItem;
  readonly layout: MenuLayout;
  readonly onClose: () => void;
}

function ContextMenuItem({ item, layout, onClose }: ContextMenuItemProps) {
  const { label, icon: Icon, isDestructive } = item;
  const color = isDestructive ? "statusError" : "foreground";

  function handlePress() {
    onClose();
    item.onPress();
  }

  if (layout !== "list")
    return <ToolButton role="menuitem" icon={Icon} label={label} color={color} onPress={handlePress} />;
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      onPress={handlePress}
      className="flex-row items-center gap-3 border-t border-outline px-4 active:bg-inputBackground"
      style={{ height: LIST_ITEM_HEIGHT }}
    >
      <Typography color={color} numberOfLines={1} adjustsFontSizeToFit className="flex-1">
        {label}
      </Typography>
      <Icon size={20} color={colors[color]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // On Android, gesture-handler passes a touch through a view that has no background, here to the canvas.
  backdrop: { backgroundColor: colors.background, opacity: 0.15 },
  menu: { boxShadow: "0 6px 20px rgba(0, 10, 20, 0.35)" },
});
