import { screen } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";
import type { SceneText } from "@/scene/types";

// Pass `within(element)` as `container` to read one of several drawings on a screen.
type Container = Pick<typeof screen, "queryAllByTestId">;

// react-native-svg passes a string to its native view as the `content` prop, so getByText cannot find it.
function getTextContent(element: ReactTestInstance): string {
  const spans = element.findAll((node) => typeof node.type === "string" && typeof node.props.content === "string");
  return spans.map((span) => span.props.content).join("");
}

/** Returns each drawn line of text of `kind`, such as "P1 – pump" for "legend". */
export function getSceneTexts(kind: SceneText["kind"], container: Container = screen): string[] {
  return container.queryAllByTestId(`scene-text-${kind}`).map(getTextContent);
}

/** Returns the drawn paths of a style, such as "connection-drain", "junction" or "symbol-outline". */
export function getScenePaths(styleName: string, container: Container = screen) {
  return container.queryAllByTestId(`scene-path-${styleName}`).map(({ props }) => ({
    pathData: props.d,
    strokeWidth: props.strokeWidth,
    dashArray: props.strokeDasharray?.map(Number),
  }));
}
