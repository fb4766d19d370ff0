import { ErrorCode } from 'expo-iap';
import type { BillingFailure, BillingFailureReason } from '../ports/BillingClient';

const REASON_BY_ERROR_CODE = new Map<unknown, BillingFailureReason>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.AlreadyOwned, 'already-owned'],
  [ErrorCode.DuplicatePurchase, 'already-owned'],
  [ErrorCode.ItemUnavailable, 'not-for-sale'],
  [ErrorCode.SkuNotFound, 'not-for-sale'],
  [ErrorCode.BillingUnavailable, 'unreachable'],
  [ErrorCode.ConnectionClosed, 'unreachable'],
  [ErrorCode.IapNotAvailable, 'unreachable'],
  [ErrorCode.InitConnection, 'unreachable'],
  [ErrorCode.NetworkError, 'unreachable'],
  [ErrorCode.NotPrepared, 'unreachable'],
  [ErrorCode.QueryProduct, 'unreachable'],
  [ErrorCode.RemoteError, 'unreachable'],
  [ErrorCode.ServiceDisconnected, 'unreachable'],
  [ErrorCode.ServiceError, 'unreachable'],
  [ErrorCode.ServiceTimeout, 'unreachable'],
  [ErrorCode.SyncError, 'unreachable'],
]);

/** An error event is a plain object, and a rejection is an `Error`. */
function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

export function createBillingError(code: ErrorCode, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** iOS reports a purchase that awaits a parent's approval as an error. */
export function isPendingPaymentError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === ErrorCode.DeferredPayment || code === ErrorCode.Pending;
}

export function convertBillingError(error: unknown): BillingFailure {
  return { isOk: false, reason: REASON_BY_ERROR_CODE.get(getErrorCode(error)) ?? 'failed', cause: error };
}
