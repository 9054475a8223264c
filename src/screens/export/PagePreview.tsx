import { clamp } from "es-toolkit";
import { useEffect, useState } from "react";
import { FlatList, type NativeScrollEvent, Pressable, View } from "react-native";
import { SceneView } from "@/components/scene/SceneView";
import { Typography } from "@/components/Typography";
import type { Size } from "@/geometry/box";
import type { Project, Sheet } from "@/project/types";
import { buildScene } from "@/scene/build-scene";
import { getPageSize } from "@/scene/paper";

const PAGE_GAP = 10;
/** Wider than PAGE_GAP, so the edge of the next page shows that the list scrolls. */
const MIN_SIDE_MARGIN = 20;
/** In milliseconds. The pages beside the centered one are drawn after the screen's transition. */
const NEIGHBOR_PAGE_DELAY = 500;

interface PagePreviewProps {
  readonly project: Project;
  readonly sheets: readonly Sheet[];
  /** The size of the list, without its caption. */
  readonly maxSize: Size;
  /** Index in `sheets` of the centered page. */
  readonly pageIndex: number;
  readonly onPageIndexChange: (pageIndex: number) => void;
  readonly onZoom: (sheet: Sheet) => void;
}

export function formatSheetNumber(project: Project, sheet: Sheet): string {
  return `Sheet ${project.sheets.indexOf(sheet) + 1} of ${project.sheets.length}`;
}

/** The pages as they export, in a virtualized list that snaps to each page. */
export function PagePreview(props: PagePreviewProps) {
  const { project, sheets, maxSize, pageIndex } = props;
  const paperSize = getPageSize(project);
  const zoom = Math.min((maxSize.width - 2 * MIN_SIDE_MARGIN) / paperSize.width, maxSize.height / paperSize.height);
  const pageSize = { width: Math.floor(paperSize.width * zoom), height: Math.floor(paperSize.height * zoom) };
  const sheet = sheets[pageIndex];

  return (
    <View className="gap-3">
      {/* A new size changes every offset, so the list mounts again at the current page. */}
      <PageList key={`${maxSize.width} ${pageSize.width}`} {...props} pageSize={pageSize} />
      {sheet && (
        <View className="items-center gap-0.5 px-5">
          <Typography variant="detail" color="foregroundSecondary" numberOfLines={1}>
            <Typography variant="label">{formatSheetNumber(project, sheet)}</Typography>
            {sheet.title !== "" && ` · ${sheet.title}`}
          </Typography>
          <Typography variant="caption" color="foregroundTertiary">
            Tap a page to zoom
          </Typography>
        </View>
      )}
    </View>
  );
}

function PageList(props: PagePreviewProps & { readonly pageSize: Size }) {
  const { project, sheets, maxSize, pageSize, pageIndex, onPageIndexChange, onZoom } = props;
  const [initialPageIndex] = useState(pageIndex);
  const pageInterval = pageSize.width + PAGE_GAP;

  function handleScroll({ contentOffset }: NativeScrollEvent) {
    onPageIndexChange(clamp(Math.round(contentOffset.x / pageInterval), 0, sheets.length - 1));
  }

  return (
    <FlatList
      testID="page-preview"
      horizontal
      data={sheets}
      keyExtractor={(sheet) => sheet.id}
      renderItem={({ item, index }) => (
        <PreviewPage project={project} sheet={item} size={pageSize} isCentered={index === pageIndex} onZoom={onZoom} />
      )}
      getItemLayout={(_sheets, index) => ({ index, length: pageInterval, offset: index * pageInterval })}
      initialScrollIndex={initialPageIndex}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={3}
      snapToInterval={pageInterval}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      style={{ height: pageSize.height, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: (maxSize.width - pageInterval) / 2 }}
    />
  );
}

interface PreviewPageProps extends Pick<PagePreviewProps, "project" | "onZoom"> {
  readonly sheet: Sheet;
  readonly size: Size;
  readonly isCentered: boolean;
}

/** A page mounts blank, so that the screen opens before any sheet is drawn. */
function PreviewPage({ project, sheet, size, isCentered, onZoom }: PreviewPageProps) {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDrawn(true), isCentered ? 0 : NEIGHBOR_PAGE_DELAY);
    return () => clearTimeout(timeoutId);
  }, [isCentered]);

  const scene = isDrawn ? buildScene(project, sheet.id) : undefined;
  return (
    <Pressable
      role="button"
      aria-label={`Zoom in on ${formatSheetNumber(project, sheet)}`}
      onPress={() => onZoom(sheet)}
      className="bg-sheetBackground active:opacity-90"
      style={{ ...size, marginHorizontal: PAGE_GAP / 2 }}
    >
      {scene && (
        <SceneView scene={scene} viewBox={scene.page} width={size.width} height={size.height} detail="preview" />
      )}
    </Pressable>
  );
}
