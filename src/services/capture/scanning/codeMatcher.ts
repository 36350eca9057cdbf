import { canonicalizeCode, type Order, type ScanMethod } from '@constancia/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../../platform/storage';
import type { OrdersState } from '../../orders/orderRepository';
import {
  correctTypedText,
  listCorrections,
  NO_CORRECTION,
  scannerCorrectionSchema,
  type ScannerCorrection,
} from './scannerCorrection';

// The keyboard layout belongs to the phone, so the key names no user.
const CORRECTION_KEY = 'scanner/correction';
/** The characters that a ring types as Enter or Tab. */
const LINE_SEPARATOR = /[\t\n\r]/;
/** An EMVCo payment code starts with its format indicator and ends with its checksum. */
const PAYMENT_CODE = /^000201.*6304[\da-f]{4}$/i;

/** Has `order` for an exact match, `correction` when that would give one, and otherwise neither. */
export interface CodeMatch {
  order?: Order;
  correction?: ScannerCorrection;
}

export interface CodeMatcher {
  correction: StoreApi<ScannerCorrection>;
  matchCode(text: string, scanMethod: ScanMethod): CodeMatch;
  /** True for the code of one of the courier's orders, also as altered by a keyboard layout. */
  isRouteCode(text: string, scanMethod: ScanMethod): boolean;
  hasMultilineCodes(): boolean;
  /** Applies at once, and rejects when it cannot be stored. */
  setCorrection(correction: ScannerCorrection): Promise<void>;
}

export function isPaymentCode(text: string): boolean {
  return PAYMENT_CODE.test(canonicalizeCode(text));
}

export async function openCodeMatcher(
  storage: KeyValueStorage,
  orders: StoreApi<OrdersState>,
): Promise<CodeMatcher> {
  const storedValue: unknown = JSON.parse((await storage.getItem(CORRECTION_KEY)) ?? 'null');
  const correction = createStore(() =>
    scannerCorrectionSchema.catch(NO_CORRECTION).parse(storedValue),
  );
  const findOrder = (code: string): Order | undefined =>
    orders.getState().orderByQrValue.get(canonicalizeCode(code));

  function matchCode(text: string, scanMethod: ScanMethod): CodeMatch {
    if (scanMethod === 'camera') return { order: findOrder(text) };
    const current = correction.getState();
    // Unaltered text still matches, after the layout is fixed or with another ring.
    const order = findOrder(correctTypedText(text, current)) ?? findOrder(text);
    if (order) return { order };
    return {
      correction: listCorrections(current).find((other) =>
        findOrder(correctTypedText(text, other)),
      ),
    };
  }

  return {
    correction,
    matchCode,
    isRouteCode(text, scanMethod) {
      const match = matchCode(text, scanMethod);
      return Boolean(match.order ?? match.correction);
    },
    hasMultilineCodes: () =>
      orders.getState().orders.some(({ qrValue }) => LINE_SEPARATOR.test(qrValue)),
    setCorrection(nextCorrection) {
      correction.setState(nextCorrection);
      return storage.setItem(CORRECTION_KEY, JSON.stringify(nextCorrection));
    },
  };
}
