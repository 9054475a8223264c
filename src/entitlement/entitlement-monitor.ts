import { millisecondsInDay } from "date-fns/constants";
import { withTimeout } from "es-toolkit";
import { type CheckState, getCacheAge, getEffectiveStatus, grantsAccess } from "./access-policy";
import { getBillingErrorCode } from "./billing-error";
import { createEntitlementCache } from "./entitlement-cache";
import type { Entitlement, EntitlementService, EntitlementStatus, EntitlementStorage, NetworkService } from "./types";

/** In milliseconds. It applies to store calls that show no dialog. */
export const STORE_TIMEOUT = 15_000;

/** An app that stays in the foreground checks again at this cache age, well before the cache expires. */
const RECHECK_CACHE_AGE = millisecondsInDay;

export interface AccessSnapshot {
  /** The store's latest answer, from this launch or from the cache. */
  readonly entitlement: Entitlement | undefined;
  readonly checkState: CheckState;
  /** The status after the offline rule is applied. */
  readonly status: EntitlementStatus;
  readonly hasAccess: boolean;
}

interface MonitorDependencies {
  readonly entitlementService: Pick<EntitlementService, "getStatus">;
  readonly networkService: Pick<NetworkService, "getIsOnline">;
  readonly keyValueStore: EntitlementStorage;
}

/** Orders the store's answers, caches the newest and reports the resulting access to `onChange`. */
export function createEntitlementMonitor(
  { entitlementService, networkService, keyValueStore }: MonitorDependencies,
  onChange: (snapshot: AccessSnapshot) => void,
) {
  const cache = createEntitlementCache(keyValueStore);
  let entitlement: Entitlement | undefined;
  let checkState: CheckState = "checking";
  let latestSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function getSnapshot(): AccessSnapshot {
    const status = getEffectiveStatus(entitlement, Date.now(), checkState);
    return { entitlement, checkState, status, hasAccess: grantsAccess(status) };
  }

  function applyAnswer(answer: Entitlement, sequenceNumber: number) {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    entitlement = answer;
    checkState = "verified";
    void cache.writeValue(answer);
    onChange(getSnapshot());
  }

  function applyCheckState(nextCheckState: CheckState, sequenceNumber: number) {
    if (sequenceNumber < latestSequenceNumber) return;
    checkState = nextCheckState;
    onChange(getSnapshot());
  }

  async function loadCache(): Promise<void> {
    const cachedEntitlement = await cache.readValue();
    // The store can answer before the cache is read.
    entitlement ??= cachedEntitlement;
    onChange(getSnapshot());
  }

  async function checkStatus(): Promise<void> {
    const sequenceNumber = ++latestSequenceNumber;
    // As at launch, the device counts as online until getIsOnline answers. Otherwise an app that resumes after
    // more than 7 days in the background would be view-only for that moment.
    if (checkState === "verified") applyCheckState("checking", sequenceNumber);
    try {
      const isOnline = await networkService.getIsOnline();
      applyCheckState(isOnline ? "checking" : "offline", sequenceNumber);
      if (!isOnline) return;
      // An answer that arrives after the timeout still applies, unless a newer one has arrived.
      await withTimeout(async () => applyAnswer(await entitlementService.getStatus(), sequenceNumber), STORE_TIMEOUT);
    } catch (error) {
      applyCheckState(getBillingErrorCode(error) === "offline" ? "offline" : "failed", sequenceNumber);
    }
  }

  /** Records a completed purchase or restore, which supersedes every check that is still under way. */
  function recordPurchase(answer: Entitlement): void {
    applyAnswer(answer, ++latestSequenceNumber);
  }

  /** Evaluates the policy at the current time. */
  function checkCacheAge(): void {
    const isRecheckDue = entitlement !== undefined && getCacheAge(entitlement, Date.now()) > RECHECK_CACHE_AGE;
    if (isRecheckDue && checkState === "verified") void checkStatus();
    onChange(getSnapshot());
  }

  return { getSnapshot, loadCache, checkStatus, recordPurchase, checkCacheAge };
}
