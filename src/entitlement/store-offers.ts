import { parsePeriod } from "./period";
import type { StoreOffer } from "./store-billing-module";
import type { Offer } from "./types";

const YEARLY_ISO_PERIODS = ["P1Y", "P12M"];

export interface PurchasableOffer extends Offer {
  readonly offerToken: string;
}

function parseOffer({ offerToken, phases }: StoreOffer): PurchasableOffer | undefined {
  const [regularPhase, introductoryPhase, ...earlierPhases] = phases.toReversed();
  if (!regularPhase || !YEARLY_ISO_PERIODS.includes(regularPhase.isoPeriod)) return undefined;
  const { formattedPrice } = regularPhase;
  if (!introductoryPhase) return { offerToken, formattedPrice, trialPeriod: null };

  const cyclePeriod = parsePeriod(introductoryPhase.isoPeriod);
  if (!cyclePeriod || !introductoryPhase.isFree || earlierPhases.length > 0) return undefined;
  const count = cyclePeriod.count * Math.max(1, introductoryPhase.cycleCount);
  return { offerToken, formattedPrice, trialPeriod: { count, unit: cyclePeriod.unit } };
}

/** Keeps the eligible offers whose terms the Paywall can state in full: a yearly price, with or without a free trial. */
export function selectOffers(storeOffers: readonly StoreOffer[]): PurchasableOffer[] {
  return storeOffers.filter(({ isEligible }) => isEligible).flatMap((storeOffer) => parseOffer(storeOffer) ?? []);
}
