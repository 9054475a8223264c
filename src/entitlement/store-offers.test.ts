import { buildStoreOffer, FREE_PHASE, YEARLY_PHASE } from "@test/fakes/store-billing-module";
import { selectOffers } from "./store-offers";

const DISCOUNT_PHASE = { ...YEARLY_PHASE, formattedPrice: "9,99 €", cycleCount: 1 };

test("an offer with one yearly phase has the store's price and no trial", () => {
  expect(selectOffers([buildStoreOffer()])).toMatchObject([{ formattedPrice: "49,99 €", trialPeriod: null }]);
});

test.each([
  [0, 7],
  [1, 7],
  [3, 21],
])("a free week with cycleCount %i is a trial of %i days", (cycleCount, count) => {
  const storeOffer = buildStoreOffer({ phases: [{ ...FREE_PHASE, cycleCount }, YEARLY_PHASE] });

  expect(selectOffers([storeOffer])).toMatchObject([
    { formattedPrice: "49,99 €", trialPeriod: { count, unit: "day" } },
  ]);
});

test.each([
  ["a trial that the account has used", { isEligible: false, phases: [FREE_PHASE, YEARLY_PHASE] }],
  ["a monthly plan", { phases: [{ ...YEARLY_PHASE, isoPeriod: "P1M" }] }],
  ["a paid introductory phase", { phases: [DISCOUNT_PHASE, YEARLY_PHASE] }],
  ["a trial followed by a discount", { phases: [FREE_PHASE, DISCOUNT_PHASE, YEARLY_PHASE] }],
  ["a trial of unknown length", { phases: [{ ...FREE_PHASE, isoPeriod: "" }, YEARLY_PHASE] }],
  ["an offer without phases", { phases: [] }],
])("selectOffers omits %s", (_description, overrides) => {
  expect(selectOffers([buildStoreOffer(overrides)])).toEqual([]);
});
