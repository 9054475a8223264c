import { chunk } from "es-toolkit";
import { useEffect } from "react";
import { Dimensions, Pressable, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ModalLayer } from "@/components/ModalLayer";
import { Typography } from "@/components/Typography";
import { type Box, expandBox, getBoxFromCorners } from "@/geometry/box";
import type { SymbolInstance } from "@/project/types";
import { getSymbolDefinition } from "@/symbols/library";
import { colors, overlayShadow } from "@/theme/tokens";
import { ToolButton } from "../bars/ToolButton";
import { getMenuPlacement, LIST_ITEM_HEIGHT, MENU_TITLE_HEIGHT, type MenuLayout } from "./menu-placement";
import { type MenuItem, useMenuItems } from "./use-menu-items";

const SCREEN_MARGIN = 4;
/** Leaves the symbol and its lines readable beside the menu. */
const BACKDROP_OPACITY = 0.15;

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

  // `anchorBox` is stale after the device rotates.
  useEffect(() => {
    const subscription = Dimensions.addEventListener("change", () => onClose());
    return () => subscription.remove();
  }, [onClose]);

  const safeArea = getBoxFromCorners({ x: left, y: top }, { x: width - right, y: height - bottom });
  const { layout, box } = getMenuPlacement(items.length, anchorBox, expandBox(safeArea, -SCREEN_MARGIN));
  const title = `${symbol.designator} · ${getSymbolDefinition(symbol.defKey).name}`;
  const gridColumnCount = Math.ceil(items.length / 2);
  const buttons = items.map((item) => (
    <ContextMenuItem key={item.label} item={item} layout={layout} onClose={onClose} />
  ));

  return (
    <ModalLayer onDismiss={onClose} backdropOpacity={BACKDROP_OPACITY}>
      <View
        role="menu"
        aria-label={title}
        className="absolute overflow-hidden rounded-card border border-outlineStrong bg-cardBackground"
        style={{ left: box.x - left, top: box.y - top, width: box.width, height: box.height, boxShadow: overlayShadow }}
      >
        {layout !== "column" && (
          <View className="justify-center px-4" style={{ height: MENU_TITLE_HEIGHT }}>
            <Typography variant="caption" color="foregroundSecondary" numberOfLines={1}>
              {title}
            </Typography>
          </View>
        )}
        {layout === "grid" ? (
          chunk(buttons, gridColumnCount).map((rowButtons, rowIndex) => (
            <View key={rowIndex} className="flex-1 flex-row px-1 pb-1">
              {rowButtons.map((button) => (
                <View key={button.key} style={{ width: `${100 / gridColumnCount}%` }}>
                  {button}
                </View>
              ))}
            </View>
          ))
        ) : (
          <ScrollView horizontal={layout === "row"} bounces={false} contentContainerClassName="grow">
            {buttons}
          </ScrollView>
        )}
      </View>
    </ModalLayer>
  );
}

interface ContextMenuItemProps {
  readonly item: MenuItem;
  readonly layout: MenuLayout;
  readonly onClose: () => void;
}

function ContextMenuItem({ item, layout, onClose }: ContextMenuItemProps) {
  const { label, shortLabel, icon: Icon, isDestructive } = item;
  const color = isDestructive ? "statusError" : "foreground";

  function handlePress() {
    onClose();
    item.onPress();
  }

  if (layout !== "list") {
    return (
      <ToolButton
        role="menuitem"
        icon={Icon}
        label={label}
        visibleLabel={shortLabel}
        color={color}
        onPress={handlePress}
      />
    );
  }
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      onPress={handlePress}
      className="flex-row items-center gap-3 border-t border-outline px-4 active:bg-inputBackground"
      style={{ height: LIST_ITEM_HEIGHT }}
    >
      <Typography color={color} numberOfLines={1} className="flex-1">
        {label}
      </Typography>
      <Icon size={20} color={colors[color]} />
    </Pressable>
  );
}
