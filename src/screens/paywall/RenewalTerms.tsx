import { Pressable, View } from "react-native";
import { Typography } from "@/components/Typography";
import { formatPeriod } from "@/entitlement/period";
import { type LegalDocument, PRIVACY_DOCUMENT, TERMS_DOCUMENT } from "./legal-documents";
import type { PaywallState } from "./paywall-state";

interface RenewalTermsProps {
  readonly paywallState: PaywallState;
  readonly onOpenDocument: (document: LegalDocument) => void;
}

function formatRenewal(paywallState: PaywallState): string {
  if (paywallState.kind !== "offer") return "Renews yearly";
  const { formattedPrice, trialPeriod } = paywallState.offer;
  if (!trialPeriod) return `Renews at ${formattedPrice} a year`;
  return `Free for ${formatPeriod(trialPeriod)}, then renews at ${formattedPrice} a year`;
}

export function RenewalTerms({ paywallState, onOpenDocument }: RenewalTermsProps) {
  return (
    <View>
      <Typography variant="caption" color="foregroundTertiary" className="text-center">
        {formatRenewal(paywallState)} unless you cancel at least 24 hours ahead. You can always open and view your
        projects.
      </Typography>
      <View className="flex-row flex-wrap justify-center">
        {[TERMS_DOCUMENT, PRIVACY_DOCUMENT].map((document) => (
          <Pressable
            key={document.title}
            role="button"
            aria-label={document.title}
            onPress={() => onOpenDocument(document)}
            className="min-h-11 justify-center px-3 active:opacity-70"
          >
            <Typography variant="captionStrong" color="foregroundSecondary" className="underline">
              {document.title}
            </Typography>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
