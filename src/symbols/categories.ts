/** In the order of the palette's tabs. */
export const SYMBOL_CATEGORIES = [
  "pump",
  "motor",
  "actuator",
  "directionalValve",
  "pressureFlowValve",
  "checkValve",
  "conditioningStorage",
  "instrumentation",
  "manifold",
] as const;
export type SymbolCategory = (typeof SYMBOL_CATEGORIES)[number];

export const CATEGORY_DETAILS: Record<SymbolCategory, { title: string; prefix: string }> = {
  pump: { title: "Pumps", prefix: "P" },
  motor: { title: "Motors", prefix: "M" },
  actuator: { title: "Actuators", prefix: "A" },
  directionalValve: { title: "Directional valves", prefix: "V" },
  pressureFlowValve: { title: "Pressure/Flow", prefix: "V" },
  checkValve: { title: "Check valves", prefix: "V" },
  conditioningStorage: { title: "Conditioning/Storage", prefix: "T" },
  instrumentation: { title: "Instrumentation", prefix: "G" },
  manifold: { title: "Manifolds", prefix: "MF" },
};
