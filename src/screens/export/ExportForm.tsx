import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ScreenFrame } from "@/components/ScreenFrame";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { PngScale } from "@/export/png-size";
import type { Sheet } from "@/project/types";
import { getActiveSheet } from "@/store/editor-store";
import { useEditorStore } from "@/store/EditorStoreProvider";
import { ExportLayout } from "./ExportLayout";
import { ExportProgressDialog } from "./ExportProgressDialog";
import { PagePreview } from "./PagePreview";
import { PageZoomView } from "./PageZoomView";
import { PaperSheet } from "./PaperSheet";
import { PdfOptions } from "./PdfOptions";
import { PngOptions } from "./PngOptions";
import { useExportActions } from "./use-export-actions";

const FORMAT_OPTIONS = [
  { value: "pdf", label: "PDF, all sheets" },
  { value: "png", label: "PNG, current sheet" },
] as const;

export function ExportForm({ titleBar }: { readonly titleBar: ReactNode }) {
  const project = useEditorStore((state) => state.project);
  const activeSheet = useEditorStore(getActiveSheet);
  const actions = useExportActions(project);
  const [format, setFormat] = useState<"pdf" | "png">("pdf");
  const [pngScale, setPngScale] = useState<PngScale>(1);
  const [pageIndex, setPageIndex] = useState(0);
  const [zoomedSheet, setZoomedSheet] = useState<Sheet>();
  const [isPaperSheetOpen, setIsPaperSheetOpen] = useState(false);

  const isPdf = format === "pdf";
  const sheets = isPdf ? project.sheets : [activeSheet];
  const optionProps = {
    project,
    sheet: sheets[pageIndex] ?? activeSheet,
    onChangePaper: () => setIsPaperSheetOpen(true),
  };

  function changeFormat(nextFormat: typeof format) {
    if (nextFormat !== format) setPageIndex(0);
    setFormat(nextFormat);
  }

  return (
    <>
      <ScreenFrame hasOverlay={zoomedSheet !== undefined || isPaperSheetOpen || actions.job !== undefined}>
        <ExportLayout
          titleBar={titleBar}
          formatPicker={
            <SegmentedControl label="Format" options={FORMAT_OPTIONS} value={format} onChange={changeFormat} />
          }
          renderPreview={(maxSize) => (
            <PagePreview
              key={format}
              project={project}
              sheets={sheets}
              maxSize={maxSize}
              pageIndex={pageIndex}
              onPageIndexChange={setPageIndex}
              onZoom={setZoomedSheet}
            />
          )}
          actions={
            <>
              {isPdf && (
                <ActionButton
                  label="Save"
                  icon={Download}
                  variant="secondary"
                  className="flex-1"
                  onPress={actions.savePdf}
                />
              )}
              <ActionButton
                label="Share"
                icon={Share}
                className="flex-1"
                onPress={isPdf ? actions.sharePdf : () => actions.sharePng(activeSheet, pngScale)}
              />
            </>
          }
        >
          {isPdf ? (
            <PdfOptions {...optionProps} onPrint={actions.printPdf} onSharePartsList={actions.sharePartsList} />
          ) : (
            <PngOptions {...optionProps} scale={pngScale} onChangeScale={setPngScale} />
          )}
        </ExportLayout>
      </ScreenFrame>
      {actions.captureView}
      {zoomedSheet && (
        <PageZoomView project={project} sheet={zoomedSheet} onDismiss={() => setZoomedSheet(undefined)} />
      )}
      {isPaperSheetOpen && <PaperSheet onDismiss={() => setIsPaperSheetOpen(false)} />}
      {actions.job && <ExportProgressDialog job={actions.job} onCancel={actions.cancelExport} />}
    </>
  );
}
