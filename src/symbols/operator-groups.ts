import { groupBy } from "es-toolkit";
import { SYMBOL_LIBRARY } from "./library";
import type { SymbolDefinition } from "./types";
import { getVariantGroupKey } from "./variants";

/** One choice of operator. It has a key per position count, because a spool's position count decides its springs. */
export interface OperatorGroup {
  readonly title: string;
  readonly operatorKeys: readonly string[];
}

/** Commonest first. A spool has at most one operator of each group. */
const OPERATOR_GROUPS: readonly OperatorGroup[] = [
  { title: "Lever", operatorKeys: ["lever-spring", "lever-centered", "lever-float-detent"] },
  { title: "Solenoid", operatorKeys: ["solenoid-spring", "solenoid-centered"] },
  { title: "Lever, detent", operatorKeys: ["lever-detent", "lever-detent-3"] },
  { title: "Pilot", operatorKeys: ["pilot-spring", "pilot-centered"] },
  { title: "Air", operatorKeys: ["air-spring", "air-centered"] },
  { title: "Proportional", operatorKeys: ["proportional-spring", "proportional-centered"] },
  { title: "Solenoid, override", operatorKeys: ["solenoid-override-spring", "solenoid-lever-centered"] },
  { title: "Solenoid pilot", operatorKeys: ["solenoid-pilot-spring", "solenoid-pilot-centered"] },
  { title: "Lever, 1 detent", operatorKeys: ["lever-centered-detent"] },
  { title: "Pedal", operatorKeys: ["pedal-spring", "pedal-centered"] },
  { title: "Button", operatorKeys: ["button-spring"] },
  { title: "Knob", operatorKeys: ["knob-detent"] },
  { title: "Roller", operatorKeys: ["roller-spring"] },
  { title: "Solenoid, detent", operatorKeys: ["solenoid-detent"] },
  { title: "External pilot", operatorKeys: ["solenoid-external-pilot-centered"] },
  { title: "Proportional, feedback", operatorKeys: ["proportional-feedback-centered"] },
  { title: "Servo", operatorKeys: ["servo"] },
];

const variantsByGroupKey = groupBy(SYMBOL_LIBRARY.symbols, getVariantGroupKey);

function findVariant({ combination }: SymbolDefinition, group: OperatorGroup): SymbolDefinition | undefined {
  if (!combination) return undefined;
  return variantsByGroupKey[combination.spoolKey]?.find((variant) =>
    group.operatorKeys.some((operatorKey) => operatorKey === variant.combination?.operatorKey),
  );
}

/** Returns the groups that have an operator for at least one spool of `definitions`. */
export function getAvailableOperatorGroups(definitions: readonly SymbolDefinition[]): OperatorGroup[] {
  return OPERATOR_GROUPS.filter((group) => definitions.some((definition) => findVariant(definition, group)));
}

/** Returns each spool of `definitions` with its operator from `group`, and omits symbols that have none. */
export function applyOperatorGroup(definitions: readonly SymbolDefinition[], group: OperatorGroup): SymbolDefinition[] {
  return definitions.flatMap((definition) => findVariant(definition, group) ?? []);
}
