import { uniqBy } from "es-toolkit";
import { memo } from "react";
import { Path, Text, TSpan } from "react-native-svg";
import type { DisplayList } from "@/scene/display-list";
import type { ScenePath, SceneText } from "@/scene/types";
import { colors, fontFamilies } from "@/theme/tokens";
import { INVISIBLE_FILL } from "./invisible-fill";

// Android resolves a bundled font only by its family name, so each weight is its own family.
const FONT_FAMILIES = { regular: fontFamilies.sheetRegular, bold: fontFamilies.sheetBold };

interface DisplayListViewProps {
  readonly displayList: DisplayList;
  /** Replaces the color of every path and text. */
  readonly color?: string;
}

/** Two texts have one key only when they coincide, as the labels of two equal symbols at one position do. */
function getTextKey({ x, y, text }: SceneText): string {
  return `${x} ${y} ${text}`;
}

function ScenePathView({ path, color }: { readonly path: ScenePath; readonly color: string }) {
  const { styleName, pathData, stroke, lineCap } = path;
  const testID = `scene-path-${styleName}`;
  if (!stroke) return <Path testID={testID} d={pathData} fill={color} />;
  return (
    <Path
      testID={testID}
      d={pathData}
      {...INVISIBLE_FILL}
      stroke={color}
      strokeWidth={stroke.width}
      strokeDasharray={stroke.dashArray}
      strokeLinecap={lineCap}
      strokeLinejoin="round"
    />
  );
}

interface SceneTextViewProps {
  readonly sceneText: SceneText;
  readonly color: string;
}

const SceneTextView = memo(function SceneTextView({ sceneText, color }: SceneTextViewProps) {
  const { kind, text, x, y, fontSize, fontWeight, boldPrefixLength } = sceneText;
  const textProps = {
    testID: `scene-text-${kind}`,
    x,
    y,
    fontSize,
    fontFamily: FONT_FAMILIES[fontWeight],
    fill: color,
  };
  if (!boldPrefixLength) return <Text {...textProps}>{text}</Text>;
  return (
    <Text {...textProps}>
      <TSpan fontFamily={FONT_FAMILIES.bold}>{text.slice(0, boldPrefixLength)}</TSpan>
      {text.slice(boldPrefixLength)}
    </Text>
  );
});

/** Draws in sheet units. Mount it inside an `<Svg>`, after the sheet fonts have loaded. */
export const DisplayListView = memo(function DisplayListView({ displayList, color }: DisplayListViewProps) {
  return (
    <>
      {displayList.paths.map((path) => (
        <ScenePathView key={path.styleName} path={path} color={color ?? colors[path.color]} />
      ))}
      {uniqBy(displayList.texts, getTextKey).map((text) => (
        <SceneTextView key={getTextKey(text)} sceneText={text} color={color ?? colors[text.color]} />
      ))}
    </>
  );
});
