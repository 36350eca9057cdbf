import { expect, it } from 'vitest';
import { createOrderFixture } from '../../testing/fixtures';
import { classifyScan } from './classifyScan';

const indexOrders = (...orders) => ({
  orderById: new Map(orders.map((order) => [order.id, order])),
  orderByQrValue: new Map(orders.map((order) => [order.qrValue, order])),
});

it.each([
  ['pending', 'matched'],
  ['en_route', 'matched'],
  ['delivered', 'delivered'],
  ['rejected', 'rejected'],
  ['rescheduled', 'rescheduled'],
])('classifies the code of a %s order as %s', (status, type) => {
  const order = createOrderFixture({ status });
  expect(classifyScan(order.qrValue, indexOrders(order))).toEqual({ type, order });
  expect(classifyScan(order.qrValue, indexOrders(order), order.id)).toEqual({ type, order });
});

it.each(['GN2', 'gn1', 'GN', 'GN11'])('refuses %s for the order whose code is GN1', (code) => {
  const order = createOrderFixture({ qrValue: 'GN1' });
  const orders = indexOrders(order, createOrderFixture({ qrValue: 'GN2' }));
  expect(classifyScan(code, orders, order.id)).toEqual({
    type: 'mismatched',
    isLayoutSuspected: false,
  });
});

it('tells an unknown code from an order that left the courier', () => {
  expect(classifyScan('GN1', indexOrders()).type).toBe('unknown');
  expect(classifyScan('GN1', indexOrders(), 'order-1').type).toBe('reassigned');
});

it.each([
  ['Spanish', "httpsÑ--gas.pe-_r¡S001'48"],
  ['Latin American', "httpsÑ--gas.pe-_r¿S001'48"],
])('suspects a %s keyboard layout without accepting the code', (_layoutName, typedCode) => {
  const order = createOrderFixture({ qrValue: 'https://gas.pe/?r=S001-48' });
  expect(classifyScan(typedCode, indexOrders(order), order.id)).toEqual({
    type: 'mismatched',
    isLayoutSuspected: true,
  });
  expect(classifyScan(typedCode, indexOrders(order))).toEqual({
    type: 'unknown',
    isLayoutSuspected: true,
  });
});
