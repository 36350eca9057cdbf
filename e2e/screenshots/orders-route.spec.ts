import { addCalendarDays } from '@constancia/domain';
import { getToday } from '../../server/src/dependencies';
import { chooseOrderDates } from '../testing/orders-steps';
import { captureScreen, test } from './fixtures';

test('route with stops, skipped stops and finished work', async ({ server, team, openPhone }) => {
  const getDate = (dayCount) => addCalendarDays(getToday(server), dayCount);
  const values = [
    {
      priority: 'high',
      requiredProof: ['signature', 'receiver_document'],
      cycle: '2027-01-P07',
      customer: { accessNote: 'Portón verde, detrás del mercado', accountNumber: '4410-2281' },
    },
    { status: 'delivered', proofIssue: 'rejected', customer: { address: 'Jr. Risso 318' } },
    ...[101, 202, 301].map((flat) => ({
      customer: { address: `Av. Arequipa 2450, Dpto. ${flat}`, lat: -12.085, lng: -77.035 },
    })),
    { dueDate: getDate(-2) },
    { proofIssue: 'in_review' },
    { status: 'rescheduled', dueDate: getDate(-3), rescheduledTo: getDate(20) },
    { status: 'cancelled' },
  ];
  const orders = await team.createOrders(values.length, (index) => values[index], {
    hasBuildings: true,
  });
  const phone = await openPhone(team.courier);
  const { page } = phone;
  const clickButton = (name) => page.getByRole('button', { name }).click();
  await page.getByTestId('day-progress').waitFor();
  await captureScreen(page, 'orders-stops');
  await clickButton('You skipped');
  await captureScreen(page, 'orders-skipped');
  await clickButton(orders[0].receiptNumber);
  await captureScreen(page, 'order-required-proof');
  await clickButton('Back');
  await clickButton('Whole route');

  await clickButton('3 receipts');
  await page.getByTestId('stop-row').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'orders-stop-expanded');
  await page.getByTestId('order-list').evaluate((element) => element.scrollBy(0, 9000));
  await captureScreen(page, 'orders-finished');
  await clickButton(orders[1].receiptNumber);
  await captureScreen(page, 'order-proof-rejected');
  await clickButton('Back');
  await page.getByRole('searchbox').fill(orders.at(-1).receiptNumber);
  await clickButton(orders.at(-1).receiptNumber);
  await captureScreen(page, 'order-cancelled');
  await clickButton('Back');
  await clickButton('Clear filters');

  await clickButton(/^Date/);
  await page.getByRole('radio', { name: 'Today' }).click();
  await captureScreen(page, 'orders-overdue-hidden');
  await phone.setDevice({ isOffline: true });
  await chooseOrderDates(phone, { from: getDate(-11), to: getDate(-9) });
  await captureScreen(page, 'orders-older-offline');
});

test('route map', async ({ team, openPhone }) => {
  const orders = await team.createOrders(
    600,
    (index) => ({
      status: index < 200 ? 'delivered' : 'pending',
      customer: {
        accessNote: index === 200 ? 'Portón verde, detrás del mercado' : null,
        ...(index % 150 === 149 && { lat: null, lng: null }),
      },
    }),
    { hasBuildings: true },
  );
  const { lat, lng } = orders[192].customer;
  const { page } = await openPhone(team.courier, { device: { location: { lat, lng } } });
  await page.getByTestId('day-progress').waitFor();
  await page.getByRole('button', { name: 'Show map' }).click();
  await captureScreen(page, 'orders-map');
  await page.getByRole('button', { name: 'Go to the next stop' }).click();
  await captureScreen(page, 'orders-map-street');
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await captureScreen(page, 'orders-map-empty');
});
