import { describe, expect, it } from 'vitest';
import { ORDER_STATUSES } from '../model/order';
import { findContentConflict, findWriteConflict } from './order-conflict';
import {
  canRecordVisit,
  getEffectiveStatus,
  getRescheduleRange,
  isOverdue,
  validateStatusTransition,
} from './order-status';
import { planStatusChange } from './status-change';

const listTransitions = (role) =>
  ORDER_STATUSES.flatMap((from) =>
    ORDER_STATUSES.filter((to) => validateStatusTransition(from, to, role)).map(
      (to) => `${from}>${to}`,
    ),
  );

describe('order status', () => {
  it('allows exactly these transitions', () => {
    expect(listTransitions('courier')).toEqual([
      'pending>en_route',
      'pending>rejected',
      'pending>rescheduled',
      'en_route>delivered',
      'en_route>rejected',
      'en_route>rescheduled',
    ]);
    expect(listTransitions('supervisor')).toEqual([
      'delivered>pending',
      'rejected>pending',
      'rescheduled>pending',
    ]);
  });

  it('delivers a pending order through en route', () => {
    const listStatuses = (status) =>
      planStatusChange({ status: 'pending' }, { status }).history.map((entry) => entry.status);

    expect(listStatuses('delivered')).toEqual(['en_route', 'delivered']);
    expect(listStatuses('rejected')).toEqual(['rejected']);
    expect(ORDER_STATUSES.filter(canRecordVisit)).toEqual(['pending', 'en_route']);
  });

  it('makes only a rescheduled order pending, from its new date on', () => {
    const order = { status: 'rescheduled', rescheduledTo: '2027-01-08' };

    expect(
      ['2027-01-07', '2027-01-08', '2027-02-01'].map((date) => getEffectiveStatus(order, date)),
    ).toEqual(['rescheduled', 'pending', 'pending']);
    expect(getEffectiveStatus({ ...order, status: 'delivered' }, '2027-01-09')).toBe('delivered');
  });

  it('counts an open order as overdue from the day after its due date', () => {
    const listOverdueStatuses = (date) =>
      ORDER_STATUSES.filter((status) => isOverdue({ status, dueDate: '2027-01-07' }, date));

    expect(listOverdueStatuses('2027-01-07')).toEqual([]);
    expect(listOverdueStatuses('2027-01-08')).toEqual(['pending', 'en_route', 'rescheduled']);
  });

  it('reschedules from tomorrow to 30 days ahead', () => {
    expect(getRescheduleRange('2027-01-07')).toEqual({ from: '2027-01-08', to: '2027-02-06' });
  });
});

describe('order conflicts', () => {
  const findVisitConflict = (order, attempt) =>
    findWriteConflict(order, attempt, attempt.courierId) ?? findContentConflict(order, attempt);
  const order = {
    id: 'o_17',
    courierId: 'u_1',
    version: 4,
    status: 'en_route',
    qrValue: 'GN1',
    unattendedAllowed: false,
    highValue: false,
  };
  const attempt = {
    courierId: 'u_1',
    version: 4,
    kind: 'delivery',
    scannedValue: 'GN1',
    handoverMethod: 'in_person',
  };

  it('accepts a visit that fits', () => {
    expect(findVisitConflict(order, attempt)).toBeNull();
  });

  it.each([
    [{ version: 3 }, 'expectedVersion=3, currentVersion=4'],
    [{ courierId: 'u_2' }, 'courierId=u_2'],
    [{ scannedValue: 'gn1' }, 'scannedValue'],
    [{ handoverMethod: 'mailbox' }, 'handoverMethod=mailbox'],
  ])('names the cause for %j', (values, expectedText) => {
    expect(findVisitConflict(order, { ...attempt, ...values })).toContain(expectedText);
  });
});
