import type { HydraulicBehavior, InternalPath } from "@/symbols/behavior";

export const FORWARD_PATH: readonly InternalPath[] = [["IN", "OUT"]];
export const REVERSE_PATH: readonly InternalPath[] = [["OUT", "IN"]];
export const DUAL_LINE_PATHS: readonly InternalPath[] = [...FORWARD_PATH, ["IN2", "OUT2"]];

export function createBranchPaths(from: string, toPortIds: readonly string[]): InternalPath[] {
  return toPortIds.map((to) => [from, to]);
}

/** One path in each direction, as in a crossover relief. */
export function createOpposedPaths(first: string, second: string): InternalPath[] {
  return [
    [first, second],
    [second, first],
  ];
}

/** A symbol with no internal path, such as a gauge or a prime mover. */
export const PASSIVE_BEHAVIOR: HydraulicBehavior = {};
export const OPEN_BEHAVIOR: HydraulicBehavior = { paths: { open: FORWARD_PATH } };
export const ONE_WAY_BEHAVIOR: HydraulicBehavior = { paths: { oneWay: FORWARD_PATH } };
export const CLOSABLE_BEHAVIOR: HydraulicBehavior = { paths: { closable: FORWARD_PATH } };
export const RELIEF_BEHAVIOR: HydraulicBehavior = { paths: { relief: FORWARD_PATH } };
export const DIVIDER_BEHAVIOR: HydraulicBehavior = { paths: { partial: createBranchPaths("IN", ["OUT", "OUT2"]) } };
export const TANK_ACCESSORY_BEHAVIOR: HydraulicBehavior = { roles: { optional: ["IN"] }, isTankAccessory: true };

export const DOUBLE_ACTING_BEHAVIOR: HydraulicBehavior = { roles: { load: ["A", "B"] } };
export const MOTOR_BEHAVIOR: HydraulicBehavior = { ...DOUBLE_ACTING_BEHAVIOR, paths: { closable: [["A", "B"]] } };

/** A pump that destrokes or stalls against a closed outlet. */
export const PUMP_BEHAVIOR: HydraulicBehavior = { roles: { pumpInlet: ["S"], pumpOutlet: ["P"] } };
export const FIXED_PUMP_BEHAVIOR: HydraulicBehavior = { ...PUMP_BEHAVIOR, needsRelief: true };
