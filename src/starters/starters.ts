import { CONVEYOR_DRIVE } from "./circuits/conveyor-drive";
import { DUMP_TRAILER } from "./circuits/dump-trailer";
import { HYDROSTATIC_DRIVE } from "./circuits/hydrostatic-drive";
import { LOADER } from "./circuits/loader";
import { LOG_SPLITTER } from "./circuits/log-splitter";
import { POWER_UNIT } from "./circuits/power-unit";
import { SHOP_PRESS } from "./circuits/shop-press";
import { WINCH } from "./circuits/winch";
import type { Starter } from "./types";

/** In the order of the "Start from" row. */
export const STARTERS: readonly Starter[] = [
  LOG_SPLITTER,
  SHOP_PRESS,
  DUMP_TRAILER,
  LOADER,
  WINCH,
  CONVEYOR_DRIVE,
  HYDROSTATIC_DRIVE,
  POWER_UNIT,
];
