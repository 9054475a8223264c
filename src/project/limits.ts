export const MAX_SHEET_COUNT = 50;
export const MAX_SYMBOLS_PER_SHEET = 300;
export const MAX_CONNECTIONS_PER_SHEET = 1500;
export const MAX_BENDS_PER_CONNECTION = 50;

export const MIN_COORDINATE = -2000;
export const MAX_COORDINATE = 10_000;
/** The coordinate limits apply to the origin of a symbol. Its bounds, and the lines around them, extend beyond. */
export const ROUTE_MARGIN = 3000;

export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;
export const MAX_JOB_NUMBER_LENGTH = 30;
export const MAX_REVISION_LENGTH = 5;
/** Applies to jobName, customer, drawnBy and a sheet's title. */
export const MAX_TITLE_TEXT_LENGTH = 80;

export function isWithinCoordinateLimits({ x, y }: { x: number; y: number }): boolean {
  return x >= MIN_COORDINATE && x <= MAX_COORDINATE && y >= MIN_COORDINATE && y <= MAX_COORDINATE;
}
