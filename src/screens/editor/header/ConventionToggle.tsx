import { CONVENTION_OPTIONS } from "@/components/project-options";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useScreenLayout } from "@/hooks/use-screen-layout";
import { setConvention } from "@/project/commands/project-properties";
import { useEditorStore } from "@/store/EditorStoreProvider";

const SHORT_OPTIONS = CONVENTION_OPTIONS.map(({ value, label }) => ({
  value,
  label: value,
  accessibilityLabel: label,
}));

export function ConventionToggle() {
  const { isTablet } = useScreenLayout();
  const convention = useEditorStore((state) => state.project.convention);
  const applyEdit = useEditorStore((state) => state.applyEdit);
  return (
    <SegmentedControl
      label="Convention"
      isInline
      options={isTablet ? CONVENTION_OPTIONS : SHORT_OPTIONS}
      value={convention}
      onChange={(value) => applyEdit("changeConvention", (project) => setConvention(project, value))}
    />
  );
}
