import { FlashList, type FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { MessageView } from "@/components/MessageView";
import { SearchField } from "@/components/SearchField";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import type { ProjectSummary } from "@/persistence/project-summary";
import { ViewOnlyBanner } from "@/screens/paywall/ViewOnlyBanner";
import { useProjectsStore } from "@/store/AppStoresProvider";
import { ImportButton } from "./ImportButton";
import { ProjectCard } from "./ProjectCard";
import { ProjectListSkeleton } from "./ProjectListSkeleton";
import { ProjectsHeading } from "./ProjectsHeading";
import { searchProjects } from "./search-projects";
import { useCardLayout } from "./use-card-layout";
import { useCurrentTime } from "./use-current-time";

/** Half the gap between two cards. */
const CELL_PADDING = 6;
const CELL_STYLE = { padding: CELL_PADDING };

interface ProjectListProps {
  readonly bottomPadding: number;
  readonly onOpen: (projectId: string) => void;
  readonly onOpenMenu: (summary: ProjectSummary) => void;
}

export function ProjectList({ bottomPadding, onOpen, onOpenMenu }: ProjectListProps) {
  const summaries = useProjectsStore((state) => state.summaries);
  const isLoading = useProjectsStore((state) => state.listStatus === "loading");
  const { screenPadding, isNarrow, isShort, isLandscape } = useScreenLayout();
  const { columnCount } = useCardLayout();
  const currentTime = useCurrentTime();
  const [query, setQuery] = useState("");
  const matches = useMemo(() => searchProjects(summaries, query), [summaries, query]);

  // An edited, renamed, duplicated or imported project moves to the top, and the scroll position follows it.
  const listRef = useRef<FlashListRef<ProjectSummary>>(null);
  const latestProjectId = isLoading ? undefined : summaries[0]?.id;
  useEffect(() => listRef.current?.scrollToTop(), [latestProjectId]);

  const isSearchBesideTitle = isShort && isLandscape;
  const searchField = (
    <SearchField
      label={isNarrow ? "Search projects" : "Search name, job or customer"}
      value={query}
      onChangeText={setQuery}
      className={isSearchBesideTitle ? "ml-5 mr-2 flex-1" : ""}
    />
  );

  return (
    <>
      <View className="gap-3" style={{ paddingHorizontal: screenPadding, paddingBottom: CELL_PADDING }}>
        <ProjectsHeading>
          {isSearchBesideTitle && searchField}
          <View className="-mr-3">
            <ImportButton visibleLabel="Import" />
          </View>
        </ProjectsHeading>
        {!isSearchBesideTitle && searchField}
      </View>
      <FlashList
        // A mounted FlashList throws when a layout event arrives for an index that a search has just removed.
        key={query === "" ? "all" : matches.length}
        ref={listRef}
        data={matches}
        numColumns={columnCount}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => (
          <View className="grow" style={CELL_STYLE}>
            <ProjectCard summary={item} currentTime={currentTime} onOpen={onOpen} onOpenMenu={onOpenMenu} />
          </View>
        )}
        ListHeaderComponent={<ViewOnlyBanner className="m-1.5 rounded-field" />}
        ListEmptyComponent={isLoading ? null : NoMatchesMessage}
        ListFooterComponent={<View style={CELL_STYLE}>{isLoading && <ProjectListSkeleton rowCount={1} />}</View>}
        contentContainerStyle={{ paddingHorizontal: screenPadding - CELL_PADDING, paddingBottom: bottomPadding }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

function NoMatchesMessage() {
  return (
    <MessageView
      isCompact
      icon={SearchX}
      title="No matching projects"
      message="Try another name, job number or customer."
    />
  );
}
