import { z } from "zod";
import { ROTATIONS } from "@/geometry/placement";
import type { Point } from "@/geometry/point";
import { GRID_STEP } from "@/geometry/units";
import {
  conventionSchema,
  noteSchema,
  paperSchema,
  projectNameSchema,
  sheetTitleSchema,
  titleBlockSchema,
} from "@/project/field-schemas";
import { COORDINATE_RANGE_TEXT, formatLimit, LIMIT_MESSAGES } from "@/project/limit-messages";
import {
  MAX_BENDS_PER_CONNECTION,
  MAX_CONNECTIONS_PER_SHEET,
  MAX_COORDINATE,
  MAX_SHEET_COUNT,
  MAX_SYMBOLS_PER_SHEET,
  MIN_COORDINATE,
  ROUTE_MARGIN,
} from "@/project/limits";
import type { Project } from "@/project/types";
import { LINE_TYPES } from "@/symbols/types";

// Users read the messages, each after the location of its value.

const MAX_ID_LENGTH = 100;
const MAX_LABEL_OFFSET = MAX_COORDINATE - MIN_COORDINATE;
const MAX_ROUTE_COORDINATE = MAX_COORDINATE + ROUTE_MARGIN;

const ID_LENGTH_MESSAGE = `Use 1 to ${MAX_ID_LENGTH} characters.`;
const COORDINATE_RANGE_MESSAGE = `Positions run from ${COORDINATE_RANGE_TEXT}.`;
const LABEL_OFFSET_MESSAGE = `A label can be up to ${formatLimit(MAX_LABEL_OFFSET)} units from its symbol.`;

const idSchema = z
  .string()
  .min(1, ID_LENGTH_MESSAGE)
  .max(MAX_ID_LENGTH, ID_LENGTH_MESSAGE)
  .refine((id) => !(id in Object.prototype), "This id is reserved. Use another.");

const coordinateSchema = z
  .number()
  .min(MIN_COORDINATE, COORDINATE_RANGE_MESSAGE)
  .max(MAX_COORDINATE, COORDINATE_RANGE_MESSAGE)
  .refine((coordinate) => coordinate % GRID_STEP === 0, `Positions must be on the ${GRID_STEP}-unit grid.`);

const labelOffsetSchema = z
  .number()
  .min(-MAX_LABEL_OFFSET, LABEL_OFFSET_MESSAGE)
  .max(MAX_LABEL_OFFSET, LABEL_OFFSET_MESSAGE);

/** Checks the length first, so that an oversized array is refused without validating its items. */
function createListSchema<Item extends z.ZodType>(itemSchema: Item, maxLength: number, message: string) {
  return z.custom((value) => !Array.isArray(value) || value.length <= maxLength, message).pipe(z.array(itemSchema));
}

function isRouteCoordinate(value: unknown): boolean {
  return typeof value === "number" && value % GRID_STEP === 0 && Math.abs(value) <= MAX_ROUTE_COORDINATE;
}

function isRoutePoint(point: Partial<Point> | null): boolean {
  return isRouteCoordinate(point?.x) && isRouteCoordinate(point?.y);
}

/** A route is derived data, so a malformed one is discarded and the connection is routed again. */
const routeSchema = z
  .custom<Point[]>((value) => Array.isArray(value) && value.length > 0 && value.every(isRoutePoint))
  .optional()
  .catch(undefined);

const symbolSchema = z.object({
  id: idSchema,
  defKey: idSchema,
  designator: z.string().regex(/^[A-Z]{1,4}[1-9]\d{0,14}$/, "Use capital letters and a number, such as V3."),
  x: coordinateSchema,
  y: coordinateSchema,
  rotation: z.literal(ROTATIONS),
  note: noteSchema,
  isMirrored: z.boolean().optional(),
  labelOffset: z.object({ x: labelOffsetSchema, y: labelOffsetSchema }).optional(),
  linkedSymbolId: z.string().optional(),
});

const connectionSchema = z.object({
  id: idSchema,
  fromSymbolId: z.string(),
  fromPortId: z.string(),
  toSymbolId: z.string(),
  toPortId: z.string(),
  lineType: z.enum(LINE_TYPES),
  bends: createListSchema(
    z.object({ x: coordinateSchema, y: coordinateSchema }),
    MAX_BENDS_PER_CONNECTION,
    LIMIT_MESSAGES.maximumBendCount,
  ),
  route: routeSchema,
  isRouteBlocked: z.boolean().optional(),
});

const designatorCountersSchema = z.record(
  z.string().regex(/^[A-Z]{1,4}$/, "Use a prefix in capital letters, such as V."),
  z.int("Use a whole number from 0.").nonnegative(),
);

const timestampSchema = z.iso.datetime({ offset: true, error: "Use a time in the form 2027-01-31T14:30:00Z." });

const sheetSchema = z.object({
  id: idSchema,
  title: sheetTitleSchema,
  createdAt: timestampSchema,
  symbols: createListSchema(symbolSchema, MAX_SYMBOLS_PER_SHEET, LIMIT_MESSAGES.maximumSymbolCount),
  connections: createListSchema(connectionSchema, MAX_CONNECTIONS_PER_SHEET, LIMIT_MESSAGES.maximumConnectionCount),
});

/**
 * Validates each value. `findIntegrityViolation` validates the references between them.
 * Without `compile`, validation takes most of the time needed to open a large project.
 */
export const projectSchema: z.ZodType<Project> = z.compile(
  z.object({
    id: idSchema,
    name: projectNameSchema,
    convention: conventionSchema,
    ...paperSchema.shape,
    titleBlock: titleBlockSchema,
    designatorCounters: designatorCountersSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    sheets: createListSchema(sheetSchema, MAX_SHEET_COUNT, LIMIT_MESSAGES.maximumSheetCount).refine(
      (sheets) => sheets.length > 0,
      LIMIT_MESSAGES.minimumSheetCount,
    ),
  }),
);
