import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

export function formatLastEdit(updatedAt: string, currentTime: number): string {
  const minuteCount = differenceInMinutes(currentTime, updatedAt);
  const dayCount = differenceInCalendarDays(currentTime, updatedAt);
  if (minuteCount === 0) return "Edited just now";
  // minuteCount is negative after the device clock is set back.
  if (minuteCount < 0 || dayCount >= 7) return `Edited ${format(updatedAt, "PP")}`;
  if (minuteCount < 60 || dayCount === 0) {
    return `Edited ${formatDistanceStrict(updatedAt, currentTime, { roundingMethod: "floor" })} ago`;
  }
  return dayCount === 1 ? "Edited yesterday" : `Edited ${dayCount} days ago`;
}
