import { fireEvent, screen } from "@testing-library/react-native";
import type { SymbolPlacement } from "@/project/symbol-geometry";
import { layOutCanvas, longPressSymbol } from "./canvas-driver";
import { buildPumpCircuit } from "./pump-circuit";
import { advanceTime, createFakeServices, PHONE_SIZE, renderApp } from "./render-app";
import { readSavedProjects, saveProjects } from "./saved-projects";

export const AUTOSAVE_TIMEOUT = 1100;

/** Starts the app on the editor of a saved `project`. `services` overrides any of the fakes. */
export async function openEditor({ project = buildPumpCircuit(), services = {}, windowSize = PHONE_SIZE } = {}) {
  const app = await renderApp({
    initialUrl: `/project/${project.id}`,
    services: saveProjects({ ...createFakeServices(), ...services }, [project]),
    windowSize,
  });
  await layOutCanvas();

  async function readSavedProject() {
    await advanceTime(AUTOSAVE_TIMEOUT);
    return readSavedProjects(app.services)[0];
  }

  return { ...app, readSavedProject, readSavedSheet: async () => (await readSavedProject()).sheets[0] };
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function chooseMenuItem(symbol: SymbolPlacement, name: string) {
  await longPressSymbol(symbol);
  await pressControl("menuitem", name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
