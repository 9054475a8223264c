import { execFileSync } from "node:child_process";

const AUTOLINKING_CLI_PATH = require.resolve("expo/bin/autolinking");

function resolveBillingModule(platform) {
  const output = execFileSync(process.execPath, [AUTOLINKING_CLI_PATH, "resolve", "--platform", platform, "--json"]);
  return JSON.parse(output.toString()).modules.find(({ packageName }) => packageName === "store-billing");
}

test("autolinking resolves the Swift module", () => {
  expect(resolveBillingModule("apple")).toMatchObject({
    pods: [{ podName: "StoreBilling" }],
    modules: [{ class: "StoreBillingModule" }],
  });
});

test("autolinking resolves the Kotlin module", () => {
  expect(resolveBillingModule("android")).toMatchObject({
    projects: [{ modules: [{ classifier: "app.portline.billing.StoreBillingModule" }] }],
  });
});
