import type { Finding, FindingCode } from "@/checks/finding";
import type { Tone } from "@/components/tones";
import { formatCount } from "@/text/format-count";

interface Badge {
  readonly label: string;
  readonly tone: Tone;
}

const FAULT_BADGE: Badge = { label: "Fault", tone: "warning" };
const UNFINISHED_BADGE: Badge = { label: "Unfinished", tone: "info" };
const DRAFTING_BADGE: Badge = { label: "Drafting", tone: "info" };

interface FindingDetails {
  readonly badge: Badge;
  readonly advice: string;
  /** Listed when the circuit has no findings. */
  readonly checkName: string;
}

export const FINDING_DETAILS: Record<FindingCode, FindingDetails> = {
  missingRelief: {
    badge: FAULT_BADGE,
    advice: "Tee one into its outlet, before the first valve.",
    checkName: "Reliefs on fixed-displacement pumps",
  },
  reversedValve: {
    badge: FAULT_BADGE,
    advice: "Swap the lines on its inlet and outlet.",
    checkName: "Direction of reliefs and pump checks",
  },
  missingSuction: {
    badge: FAULT_BADGE,
    advice: "Give its inlet an open path from the tank.",
    checkName: "Pump suction lines",
  },
  drainNotToTank: {
    badge: FAULT_BADGE,
    advice: "Run its drain line straight to the tank.",
    checkName: "Case and pilot drains",
  },
  unconnectedPort: {
    badge: UNFINISHED_BADGE,
    advice: "Connect it, or add a plug if it is a spare port.",
    checkName: "Ports without a line",
  },
  unlinkedConnector: {
    badge: UNFINISHED_BADGE,
    advice: "Press and hold the connector to link it.",
    checkName: "Links between sheets",
  },
  lineTypeMismatch: {
    badge: DRAFTING_BADGE,
    advice: "Tap the line and change its type.",
    checkName: "Pilot and drain line types",
  },
  blockedRoute: {
    badge: DRAFTING_BADGE,
    advice: "Move the symbol that is in its way.",
    checkName: "Lines without a clear route",
  },
  overlappingSymbols: {
    badge: DRAFTING_BADGE,
    advice: "Move them apart so both can be read.",
    checkName: "Overlapping symbols",
  },
};

export function formatFindingCount(findings: readonly Finding[] | undefined): string {
  if (!findings) return "Checking…";
  return findings.length === 0 ? "No findings" : formatCount(findings.length, "finding");
}

/** A drawing in progress always has open ports, so only a hydraulic fault gets the warning tone. */
export function getFindingsTone(findings: readonly Finding[]): Tone {
  return findings.some(({ code }) => FINDING_DETAILS[code].badge === FAULT_BADGE) ? "warning" : "info";
}
