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

const VARIANT_STYLES = {
  tablet: { isSymbolVisible: false, isCompact: false, headingVariant: "display" },
  full: { isSymbolVisible: true, isCompact: false, headingVariant: "display" },
  compact: { isSymbolVisible: true, isCompact: true, headingVariant: "title" },
  minimal: { isSymbolVisible: false, isCompact: true, headingVariant: "heading" },
} as const;

export function ProductSummary({ variant }: { readonly variant: keyof typeof VARIANT_STYLES }) {
  const { isSymbolVisible, isCompact, headingVariant } = VARIANT_STYLES[variant];
  const FeatureRow = isCompact ? CompactFeatureRow : MessageRow;
  return (
    <View className={isCompact ? "gap-3" : "gap-4"}>
      {isSymbolVisible && (
        <View aria-hidden className="items-center pt-3">
          <SymbolPreview defKey={SYMBOL_KEY} {...SYMBOL_SIZE} color={colors.accentForeground} />
        </View>
      )}
      {/* The minimal heading shares its row with the Close button. */}
      <Typography variant={headingVariant} role="heading" className={variant === "minimal" ? "pr-12" : "pr-0"}>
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
