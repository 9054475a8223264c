import List from "lucide-react-native/icons/list";
import Printer from "lucide-react-native/icons/printer";
import Shapes from "lucide-react-native/icons/shapes";
import { View } from "react-native";
import { MessageRow, type MessageRowProps } from "@/components/MessageRow";
import { SymbolPreview } from "@/components/scene/SymbolPreview";
import { Typography } from "@/components/Typography";
import { colors } from "@/theme/tokens";

const SYMBOL_KEY = "valve-4-3-tandem-solenoid-centered";
const SYMBOL_SIZE = { width: 260, height: 116, maxZoom: 1.4 };

const FEATURES = [
  { icon: Shapes, title: "ISO 1219 and ANSI/JIC symbols", message: "Switch convention with one tap" },
  { icon: List, title: "Automatic tags and legend", message: "Always in step with the drawing" },
  { icon: Printer, title: "Print-ready PDF", message: "A title block on every sheet" },
];

interface ProductSummaryProps {
  readonly isSymbolVisible: boolean;
  /** Uses a smaller heading and one line per feature. */
  readonly isCompact: boolean;
}

export function ProductSummary({ isSymbolVisible, isCompact }: ProductSummaryProps) {
  const headingVariant = isCompact ? "title" : "display";
  const FeatureRow = isCompact ? CompactFeatureRow : MessageRow;
  return (
    <View className={isCompact ? "gap-3" : "gap-4"}>
      {isSymbolVisible && (
        <View aria-hidden className="items-center pt-3">
          <SymbolPreview defKey={SYMBOL_KEY} {...SYMBOL_SIZE} color={colors.accentForeground} />
        </View>
      )}
      {/* Without the symbol, the heading shares its row with the Close button. */}
      <Typography
        variant={isSymbolVisible ? headingVariant : "heading"}
        role="heading"
        className={isSymbolVisible ? "pr-0" : "pr-12"}
      >
        Shop-ready schematics, from{"\u00A0"}your{"\u00A0"}pocket
      </Typography>
      <View className={isCompact ? "gap-2" : "gap-3"}>
        {FEATURES.map((feature) => (
          <FeatureRow key={feature.title} {...feature} />
        ))}
      </View>
    </View>
  );
}

function CompactFeatureRow({ icon: Icon, title }: MessageRowProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Icon size={18} color={colors.accentForeground} />
      <Typography variant="detail" className="flex-1">
        {title}
      </Typography>
    </View>
  );
}
