import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { listDeliverableOrders } from '../fakes/courierRoute';
import type { Simulator } from '../fakes/simulator';
import { PanelIcon } from './PanelIcon';
import { Receipt } from './Receipt';

const WRONG_CODE = 'GN0000000XXXX';
const PAYMENT_CODE = '00020101021126280012pago.example0108123456785204490053036045802PE6304A1B2';
const BATCH_SIZE = 10;
const BATCH_INTERVAL_MS = 400;

interface ReceiptSectionProps {
  simulator: Simulator;
  onAction?: () => void;
}

export function ReceiptSection({ simulator, onAction }: ReceiptSectionProps): ReactElement {
  const { role, orders, currentOrder } = useStore(simulator.courierRoute);
  if (!currentOrder) {
    return (
      <section className="dev-card">
        <h2>Receipt</h2>
        <div className="dev-empty">
          <PanelIcon name="receipt-outline" size={28} />
          {role === 'courier'
            ? 'This courier has no receipts left to deliver.'
            : 'Sign in as a courier, and the receipt in their hand appears here.'}
        </div>
      </section>
    );
  }

  const deliverableOrders = listDeliverableOrders(orders);
  const orderIndex = deliverableOrders.indexOf(currentOrder);
  const batchCodes = deliverableOrders
    .slice(orderIndex, orderIndex + BATCH_SIZE)
    .filter(({ unattendedAllowed }) => unattendedAllowed)
    .map(({ qrValue }) => qrValue);

  function typeCodes(codes: string[]): void {
    codes.forEach((code, index) =>
      setTimeout(simulator.typeRingCode, index * BATCH_INTERVAL_MS, code),
    );
  }

  return (
    <section className="dev-card">
      <div className="dev-card-header">
        <h2>Receipt</h2>
        {orderIndex >= 0 && <span>{`${orderIndex + 1} of ${deliverableOrders.length} left`}</span>}
        <button
          className="dev-icon-button"
          aria-label="Previous receipt"
          onClick={() => simulator.selectAdjacentOrder(-1)}
        >
          <PanelIcon name="chevron-back" />
        </button>
        <button
          className="dev-icon-button"
          aria-label="Next receipt"
          onClick={() => simulator.selectAdjacentOrder(1)}
        >
          <PanelIcon name="chevron-forward" />
        </button>
      </div>
      <Receipt order={currentOrder} />
      <div className="dev-actions" onClick={onAction}>
        <button
          className="dev-button dev-primary"
          onClick={() => typeCodes([currentOrder.qrValue])}
        >
          <PanelIcon name="bluetooth" />
          Scan with ring
        </button>
        <button
          className="dev-button"
          onClick={() => simulator.presentCodeToCamera(currentOrder.qrValue)}
        >
          <PanelIcon name="camera-outline" />
          Show to camera
        </button>
        <button className="dev-button" onClick={() => typeCodes([WRONG_CODE])}>
          Wrong code
        </button>
        <button
          className="dev-button"
          onClick={() => simulator.presentCodeToCamera(PAYMENT_CODE, currentOrder.qrValue)}
        >
          With a payment QR
        </button>
        {batchCodes.length > 1 && (
          <button className="dev-button" onClick={() => typeCodes(batchCodes)}>
            <PanelIcon name="play-forward-outline" />
            {`Scan the next ${batchCodes.length} in a row`}
          </button>
        )}
      </div>
    </section>
  );
}
