import { DisplayListView } from "@/components/scene/DisplayListView";
import { getRenderBounds, type RenderedView } from "@/editor/viewport";
import { buildDisplayList } from "@/scene/display-list";
import type { SceneItem } from "@/scene/types";

interface SceneItemsProps {
  readonly items: readonly SceneItem[];
  readonly view: RenderedView;
  readonly color?: string;
}

export function SceneItems({ items, view, color }: SceneItemsProps) {
  const displayList = buildDisplayList(items, { viewport: getRenderBounds(view), zoom: view.camera.zoom });
  return <DisplayListView displayList={displayList} color={color} />;
}
