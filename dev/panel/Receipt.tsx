import type { Order } from '@constancia/domain';
import { format, parseISO } from 'date-fns';
import { create as createQrCode } from 'qrcode';
import type { ReactElement } from 'react';
import { PanelIcon } from './PanelIcon';

const QUIET_ZONE_MODULES = 2;

function QrCode({ value }: { value: string }): ReactElement {
  const { size, data } = createQrCode(value).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const extent = size + 2 * QUIET_ZONE_MODULES;
  return (
    <svg
      role="img"
      aria-label={`QR code ${value}`}
      viewBox={`${-QUIET_ZONE_MODULES} ${-QUIET_ZONE_MODULES} ${extent} ${extent}`}
      shapeRendering="crispEdges"
    >
      <path d={squares.join('')} />
    </svg>
  );
}

/** The paper bill that the courier holds. */
export function Receipt({ order }: { order: Order }): ReactElement {
  return (
    <div className="dev-receipt" lang="es">
      <div className="dev-receipt-header">
        <PanelIcon name="flame" />
        <strong>Recibo de gas natural</strong>
        <span>{order.receiptNumber}</span>
      </div>
      <dl>
        <dt>Cliente</dt>
        <dd>
          <strong>{order.customer.name}</strong>
          {order.customer.address}
        </dd>
        <dt>Entregar hasta</dt>
        <dd>{format(parseISO(order.dueDate), 'dd/MM/yyyy')}</dd>
      </dl>
      <figure>
        <QrCode value={order.qrValue} />
        <figcaption>{order.qrValue}</figcaption>
      </figure>
    </div>
  );
}
