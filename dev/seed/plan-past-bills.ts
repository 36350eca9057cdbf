import { addCalendarDays } from '@constancia/domain';
import { getBusinessTimeMs } from './business-time';
import { getCyclicItem } from './cyclic-item';
import { COURIERS } from './organization';
import {
  addGpsNoise,
  planIncident,
  planOrders,
  REVIEW_HOUR,
  type PlanContext,
} from './plan-routes';

const ACCOUNT_NUMBER = '7000001';
const PAST_BILL_COUNT = 11;
const REFUSED_BILL_NUMBER = 4;
const LATE_BILL_NUMBER = 7;

/** Gives the last customer of Carla's route a bill for each earlier month of the year. */
export function planPastBills(context: PlanContext): void {
  const { carla } = COURIERS;
  const latestOrder = getCyclicItem(
    context.orders.filter(({ courierId }) => courierId === carla.id),
    -1,
  );
  const { customer } = latestOrder;
  latestOrder.accountNumber = ACCOUNT_NUMBER;
  for (let billNumber = 1; billNumber <= PAST_BILL_COUNT; billNumber++) {
    const date = addCalendarDays(context.today, -30 * billNumber);
    const order = getCyclicItem(
      planOrders(context, carla, { date, area: carla.area, orderCount: 1 }),
      0,
    );
    const visitDate = addCalendarDays(date, billNumber === LATE_BILL_NUMBER ? 2 : 0);
    Object.assign(order, { customer, accountNumber: ACCOUNT_NUMBER, cycle: null });
    order.visits.push({
      timeMs: getBusinessTimeMs(visitDate, 11),
      position: addGpsNoise(context.random, customer),
      ...(billNumber === REFUSED_BILL_NUMBER && {
        incident: planIncident('refused', date),
        review: { decision: 'accepted', timeMs: getBusinessTimeMs(date, REVIEW_HOUR) },
      }),
    });
  }
}
