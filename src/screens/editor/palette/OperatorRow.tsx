import { View } from "react-native";
import { Typography } from "@/components/Typography";
import type { OperatorGroup } from "@/symbols/operator-groups";
import { ChipRow } from "../ChipRow";

export const OPERATOR_ROW_HEIGHT = 44;

interface OperatorRowProps {
  readonly groups: readonly OperatorGroup[];
  readonly value: OperatorGroup | undefined;
  readonly onChange: (group: OperatorGroup | undefined) => void;
}

/** Chooses the operator that the spool tiles are drawn with. */
export function OperatorRow({ groups, value, onChange }: OperatorRowProps) {
  if (groups.length === 0) return null;

  const items = [undefined, ...groups].map((group) => ({
    label: group?.title ?? "Any",
    isSelected: group === value,
    onPress: () => onChange(group),
  }));
  return (
    <View className="flex-row items-center pl-3" style={{ height: OPERATOR_ROW_HEIGHT }}>
      <Typography variant="caption" color="foregroundTertiary">
        Operator
      </Typography>
      <ChipRow label="Operator" items={items} />
    </View>
  );
}
