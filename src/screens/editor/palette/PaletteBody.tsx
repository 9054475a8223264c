import type { OperatorGroup } from "@/symbols/operator-groups";
import { EmptyPaletteMessage } from "./EmptyPaletteMessage";
import { OperatorRow } from "./OperatorRow";
import type { PaletteContents, PaletteFilter } from "./palette-contents";
import { TileList, type TileListProps } from "./TileList";

interface PaletteBodyProps extends PaletteContents, TileListProps {
  readonly filter: Omit<PaletteFilter, "tab">;
  readonly onOperatorChange: (group: OperatorGroup | undefined) => void;
}

/** The operator row and the tiles, or a message when there is no tile. */
export function PaletteBody({ filter, operatorGroups, onOperatorChange, ...listProps }: PaletteBodyProps) {
  if (listProps.definitions.length === 0) return <EmptyPaletteMessage query={filter.query} />;
  return (
    <>
      <OperatorRow groups={operatorGroups} value={filter.operatorGroup} onChange={onOperatorChange} />
      <TileList {...listProps} />
    </>
  );
}
