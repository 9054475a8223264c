import { add } from "date-fns/add";
import { daysInWeek } from "date-fns/constants";
import { formatCount } from "@/text/format-count";
import type { Period } from "./types";

/** The stores use one unit per period, except that Google Play combines weeks with days, as in "P4W2D". */
const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y|(\d+)M|(?=\d)(?:(\d+)W)?(?:(\d+)D)?)$/;

/** Converts weeks to days. Returns undefined when `isoPeriod` has a form that the stores do not use. */
export function parsePeriod(isoPeriod: string): Period | undefined {
  const match = ISO_PERIOD_PATTERN.exec(isoPeriod);
  if (!match) return undefined;
  const [, years, months, weeks = "0", days = "0"] = match;
  if (years) return { count: Number(years), unit: "year" };
  if (months) return { count: Number(months), unit: "month" };
  return { count: Number(weeks) * daysInWeek + Number(days), unit: "day" };
}

export function addPeriod(time: number, { count, unit }: Period): Date {
  return add(time, { [`${unit}s`]: count });
}

export function formatPeriod({ count, unit }: Period): string {
  return formatCount(count, unit);
}
