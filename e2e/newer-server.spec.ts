import { createDeliveryRequest, createIncidentRequest } from '../server/src/testing/requests';
import { expect, test } from './testing/fixtures';
import type { Phone } from './testing/phone';
import {
  getButton,
  getReviewCards,
  getReviewGroups,
  getVisibleText,
  openOrder,
  openTab,
} from './testing/supervisor-steps';

const UNKNOWN_LABEL = /Other value/;
const DESCRIPTIVE_FIELDS = [
  'priority',
  'requiredProof',
  'event',
  'type',
  'cause',
  'reason',
  'reviewReasons',
  'scanMethod',
  'handoverMethod',
  'receiverRelation',
];
const STATE_FIELDS = ['status', 'proofIssue', 'outcome', 'outcomeState', 'reviewState', 'result'];

/** Gives each of `fields`, in every JSON response, a value that the app does not know. */
async function simulateNewerServer({ context }: Phone, apiUrl: string, fields: string[]) {
  function replaceValue(field: string, value: unknown) {
    if (!fields.includes(field)) return value;
    if (Array.isArray(value)) return [...value, 'future_value'];
    return typeof value === 'string' ? 'future_value' : value;
  }
  await context.route(
    ({ origin, pathname }) => origin === apiUrl && !/^\/auth|stream$/.test(pathname),
    async (route) => {
      // A newer server accepts its own values as filters.
      const response = await route.fetch({
        url: route.request().url().replace('&cause=future_value', ''),
      });
      const json = { ...JSON.parse(await response.text(), replaceValue), futureField: 1 };
      await route.fulfill({ response, json });
    },
  );
}

for (const [description, fields] of [
  ['labels', DESCRIPTIVE_FIELDS],
  ['states', [...DESCRIPTIVE_FIELDS, ...STATE_FIELDS]],
] as const) {
  test(`a newer server's unknown ${description} show a neutral label and stop nothing`, async ({
    server,
    team,
    openPhone,
  }) => {
    const { courier, supervisor } = team;
    const [deliveredOrder, refusedOrder, openRouteOrder] = await team.createOrders(3);
    await courier.api.post(
      '/deliveries',
      createDeliveryRequest(deliveredOrder, { locationMocked: true }),
    );
    await courier.api.post('/incidents', createIncidentRequest(refusedOrder));
    await supervisor.api.post(`/orders/${openRouteOrder.id}/priority`, {
      id: 'p1',
      priority: 'high',
    });
    const phone = await openPhone(null);
    const { page } = phone;
    const getRows = (testId: string) => page.getByTestId(testId).filter({ visible: true });
    async function expectLabelThenGoBack() {
      await expect(getButton(page, 'Back')).toBeVisible();
      await expect(getVisibleText(page, UNKNOWN_LABEL).first()).toBeVisible();
      await getButton(page, 'Back').click();
    }
    await simulateNewerServer(phone, server.url, fields);

    await phone.signIn(courier);
    await expect(getRows('order-row')).toHaveCount(3);
    for (const { receiptNumber } of [deliveredOrder, refusedOrder, openRouteOrder]) {
      await getRows('order-row').filter({ hasText: receiptNumber }).click();
      await expectLabelThenGoBack();
    }
    await openTab(page, 'History');
    for (const { receiptNumber } of [deliveredOrder, refusedOrder]) {
      await getRows('history-row').filter({ hasText: receiptNumber }).click();
      await expectLabelThenGoBack();
    }
    await openTab(page, 'Productivity');
    await getButton(page, /^Notifications/).click();
    await expect(getVisibleText(page, 'Priority changed')).toBeVisible();

    await phone.advanceIdleTime(16 * 60_000);
    await phone.signIn(supervisor);
    await expect(getVisibleText(page, UNKNOWN_LABEL).first()).toBeAttached();
    await openOrder(page, deliveredOrder.receiptNumber);
    await expectLabelThenGoBack();
    await openTab(page, 'Review');
    await page.getByRole('checkbox', { name: 'By group' }).click();
    await getReviewGroups(page).first().getByRole('button').first().click();
    await getReviewCards(page).first().getByRole('button').first().click();
    await expect(getRows('visit-evidence')).toBeVisible();
    await expectLabelThenGoBack();
    await phone.context.unrouteAll({ behavior: 'ignoreErrors' });
  });
}
