import { DisplayListView } from "@/components/scene/DisplayListView";
import { getRenderBounds, type RenderedView } from "@/editor/viewport";
import { buildDisplayList } from "@/scene/display-list";
import type { SceneItem } from "@/scene/types";

interface SceneItemsProps {
  readonly items: readonly SceneItem[];
  readonly view: RenderedView;
  readonly color?: string;
  /** Text below this size in screen points is omitted. */
  readonly minFontSize?: number;
}

export function SceneItems({ items, view, color, minFontSize }: SceneItemsProps) {
  const displayList = buildDisplayList(items, { viewport: getRenderBounds(view), zoom: view.camera.zoom, minFontSize });
  return <DisplayListView displayList={displayList} color={color} />;
}
