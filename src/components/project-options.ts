import { capitalize } from "es-toolkit";
import { CONVENTION_NAMES, CONVENTIONS, ORIENTATIONS, PAPER_SIZES } from "@/project/types";

// Options for SegmentedControl.
export const CONVENTION_OPTIONS = CONVENTIONS.map((value) => ({ value, label: CONVENTION_NAMES[value] }));
export const PAPER_SIZE_OPTIONS = PAPER_SIZES.map((value) => ({ value, label: value }));
export const ORIENTATION_OPTIONS = ORIENTATIONS.map((value) => ({ value, label: capitalize(value) }));
