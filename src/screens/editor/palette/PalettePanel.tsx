import { useScreenLayout } from "@/hooks/use-screen-layout";
import { OperatorRow } from "./OperatorRow";
import { CompactPaletteHeader, FullPaletteHeader } from "./PaletteHeader";
import { TileList } from "./TileList";
import { usePaletteContents, usePlacementHandlers } from "./use-palette";

/** The palette as the contents of the side panel. */
export function PalettePanel({ width }: { readonly width: number }) {
  const { isTablet } = useScreenLayout();
  const { definitions, operatorGroups, filter, setFilter } = usePaletteContents();
  const handlers = usePlacementHandlers();
  return (
    <>
      {isTablet ? <FullPaletteHeader /> : <CompactPaletteHeader />}
      <OperatorRow
        groups={operatorGroups}
        value={filter.operatorGroup}
        onChange={(operatorGroup) => setFilter({ ...filter, operatorGroup })}
      />
      <TileList definitions={definitions} query={filter.query} layout="grid" width={width} handlers={handlers} />
    </>
  );
}
