export type BillingErrorCode = "cancelled" | "pending" | "offline" | "storeUnavailable" | "failed";

export class BillingError extends Error {
  override readonly name = "BillingError";
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : "failed";
}
