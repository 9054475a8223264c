import { View } from "react-native";
import { ConnectBar } from "./ConnectBar";
import { LineBar } from "./LineBar";
import type { ModeBarKind } from "./mode-bar-kind";
import { MultiSelectBar } from "./MultiSelectBar";

const BAR_COMPONENTS = { connect: ConnectBar, line: LineBar, multiSelect: MultiSelectBar };

interface ModeBarProps {
  readonly kind: ModeBarKind;
  readonly bottomPadding: number;
  readonly onHeightChange: (height: number) => void;
}

/** The current mode's instructions and controls, at the bottom of the canvas. */
export function ModeBar({ kind, bottomPadding, onHeightChange }: ModeBarProps) {
  const Bar = BAR_COMPONENTS[kind];
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0 border-t border-outline bg-panelBackground"
      style={{ paddingBottom: bottomPadding }}
    >
      <Bar />
    </View>
  );
}
