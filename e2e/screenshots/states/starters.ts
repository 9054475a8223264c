import { getControl, tapControls, type TouchPage } from "../../support/editor-controls";
import type { ScreenState } from "../screen-state";

async function selectStarter(device: TouchPage, name: string) {
  await device.page.goto("/");
  await tapControls(device, "New project", name);
  await getControl(device.page, name).getByTestId("scene-path-connection-working").waitFor();
}

export const SCREEN_STATES: ScreenState[] = [
  { name: "starters-selected", openState: (device) => selectStarter(device, "Log splitter") },
  { name: "starters-row-end", openState: (device) => selectStarter(device, "Power unit") },
  {
    name: "starters-editor",
    async openState(device) {
      await selectStarter(device, "Log splitter");
      await tapControls(device, "Create project");
      await getControl(device.page, "Export").waitFor();
    },
  },
];
