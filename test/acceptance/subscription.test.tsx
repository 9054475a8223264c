import { act, screen } from "@testing-library/react-native";
import { dropPaletteSymbol, getCanvasQueries } from "@test/canvas-driver";
import { openEditor, pressButton } from "@test/editor-driver";
import { buildEntitlement, createServicesWithCache } from "@test/entitlement-builders";
import { createFakeBillingServices } from "@test/fakes/billing-services";
import { advanceTime } from "@test/render-app";
import { getSceneTexts } from "@test/scene-queries";

async function placePump() {
  await pressButton("Symbols");
  await dropPaletteSymbol("pump-fixed", { x: 440, y: 160 });
}

function getDrawnDesignators() {
  return getSceneTexts("designator", getCanvasQueries()).sort();
}

async function openEditorOffline(cacheAgeInDays) {
  const cache = buildEntitlement("trial", { ageInDays: cacheAgeInDays });
  return openEditor({ services: await createServicesWithCache(cache, { isOnline: false }) });
}

test("acceptance 11: a lapsed user who places a symbol gets the Paywall and can still view the project", async () => {
  const { getPathname } = await openEditor({ services: createFakeBillingServices({ subscription: "lapsed" }) });

  await placePump();
  expect(getPathname()).toBe("/paywall");
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeOnTheScreen();

  await pressButton("Close");
  expect(getDrawnDesignators()).toEqual(["A1", "P1", "V1"]);
});

test("subscribing places the symbol that opened the Paywall", async () => {
  const { readSavedSheet } = await openEditor({ services: createFakeBillingServices({ subscription: "lapsed" }) });
  await placePump();

  await pressButton("Subscribe");

  expect((await readSavedSheet()).symbols.at(-1).designator).toBe("P2");
});

test("subscribing from Export replaces the Paywall with the Export screen", async () => {
  const { getPathname } = await openEditor({ services: createFakeBillingServices({ subscription: "lapsed" }) });
  const editorPathname = getPathname();
  await pressButton("Export");

  await pressButton("Subscribe");
  expect(getPathname()).toBe(`${editorPathname}/export`);

  await pressButton("Back");
  expect(getPathname()).toBe(editorPathname);
});

test("acceptance 12: editing and export work in airplane mode during a trial", async () => {
  const { services, readSavedSheet } = await openEditor({
    services: createFakeBillingServices({ subscription: "trial" }),
  });
  await act(async () => services.billingScript.setState({ isOnline: false }));

  await placePump();
  await pressButton("Export");
  await pressButton("Share");
  await advanceTime(100);

  expect((await readSavedSheet()).symbols.at(-1).designator).toBe("P2");
  expect(services.sharedFiles).toMatchObject([{ text: expect.stringContaining(">P2</text>") }]);
});

test("an app that starts offline just under 7 days after the last check can edit", async () => {
  const { readSavedSheet } = await openEditorOffline(6.99);

  await placePump();

  expect((await readSavedSheet()).symbols.at(-1).designator).toBe("P2");
});

test("an app that starts offline just over 7 days after the last check is view-only", async () => {
  await openEditorOffline(7.01);

  await placePump();

  expect(screen.getByText("Subscription not verified")).toBeOnTheScreen();
});
