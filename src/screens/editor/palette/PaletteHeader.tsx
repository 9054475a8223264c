import History from "lucide-react-native/icons/history";
import Search from "lucide-react-native/icons/search";
import { View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { SearchField } from "@/components/SearchField";
import { CATEGORY_DETAILS, SYMBOL_CATEGORIES } from "@/symbols/categories";
import { type ChipItem, ChipRow } from "../ChipRow";
import { useWorkspaceStore } from "../WorkspaceProvider";
import { hasQuery, type PaletteFilter } from "./palette-contents";

export const COMPACT_HEADER_HEIGHT = 48;
const SEARCH_LABEL = "Search symbols";
const TABS_LABEL = "Symbol categories";

function usePaletteControls() {
  const filter = useWorkspaceStore((state) => state.paletteFilter);
  const setFilter = useWorkspaceStore((state) => state.setPaletteFilter);

  function getTabProps(tab: PaletteFilter["tab"], label: string) {
    return { label, isSelected: tab === filter.tab && !hasQuery(filter), onPress: () => setFilter({ tab }) };
  }

  return {
    query: filter.query,
    setQuery: (query: string) => setFilter({ tab: filter.tab, query }),
    recentTab: getTabProps("recent", "Recent"),
    categoryTabs: SYMBOL_CATEGORIES.map((category) => getTabProps(category, CATEGORY_DETAILS[category].title)),
  };
}

function RecentButton({ label, isSelected, onPress }: ChipItem) {
  return <IconButton icon={History} label={label} isSelected={isSelected} onPress={onPress} />;
}

/** One row for a phone: scrolling tabs, which the search field replaces while it is open. */
export function CompactPaletteHeader({ onSearchFocus }: { readonly onSearchFocus?: () => void }) {
  const { query, setQuery, recentTab, categoryTabs } = usePaletteControls();
  const closeSearch = useWorkspaceStore((state) => state.closePaletteSearch);

  if (query !== undefined) {
    return (
      <View className="flex-row items-center pl-3 pr-1" style={{ height: COMPACT_HEADER_HEIGHT }}>
        <SearchField
          label={SEARCH_LABEL}
          value={query}
          onChangeText={setQuery}
          autoFocus={query === ""}
          onFocus={onSearchFocus}
          className="flex-1"
        />
        <ActionButton variant="text" label="Cancel" onPress={closeSearch} />
      </View>
    );
  }
  return (
    <View className="flex-row items-center pl-1" style={{ height: COMPACT_HEADER_HEIGHT }}>
      <IconButton icon={Search} label={SEARCH_LABEL} onPress={() => setQuery("")} />
      <RecentButton {...recentTab} />
      <ChipRow label={TABS_LABEL} items={categoryTabs} />
    </View>
  );
}

/** For a tablet: the search field and every tab at once. */
export function FullPaletteHeader() {
  const { query = "", setQuery, recentTab, categoryTabs } = usePaletteControls();
  return (
    <View className="gap-1.5 px-3 pb-1">
      <View className="flex-row items-center gap-2">
        <SearchField label={SEARCH_LABEL} value={query} onChangeText={setQuery} className="flex-1" />
        <RecentButton {...recentTab} />
      </View>
      {/* Results take the tabs' space, which keeps them above the keyboard. */}
      {!hasQuery({ query }) && (
        <View role="tablist" aria-label={TABS_LABEL} className="flex-row flex-wrap gap-x-1.5">
          {categoryTabs.map((tab) => (
            <Chip key={tab.label} {...tab} />
          ))}
        </View>
      )}
    </View>
  );
}
