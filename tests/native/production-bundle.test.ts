import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import type { AppProcess } from './testing/launch-app';
import { PLATFORM_NAMES } from './testing/native-export';
import { setUpNativeSuite } from './testing/native-suite';
import { CYCLE, findNavigation, listRoutes } from './testing/route-tour';
import { WAIT_OPTIONS } from './testing/user-input';

const LOCK_TIME_MS = 16 * 60_000;
const OUTSIDE_ZONE_POSITION = { lat: -12.07, lng: -77.035 };

async function openProof(app: AppProcess, order: { qrValue: string }) {
  await app.pressView('Scan');
  await app.sendRingCode(order.qrValue);
  await app.pressView('relation-holder');
}

async function confirmDelivery(app: AppProcess) {
  await app.pressView('confirm-delivery');
  await app.waitForView('order-row');
}

describe.each(PLATFORM_NAMES)('the %s production bundle', (platformName) => {
  const createScenario = setUpNativeSuite(platformName);
  const isAndroid = platformName === 'android';

  async function addPhoto(app: AppProcess) {
    await app.pressView('add-photo');
    if (isAndroid) await app.pressView('photo-shutter');
    await app.waitForView('remove-photo');
  }

  it('uploads a delivery with its position and a reduced photo', async () => {
    const { phone, team, launchApp, signIn, listVisits, readPhoto } = await createScenario();
    const order = await team.createOrder({ highValue: true });
    const app = launchApp();
    await signIn(app, team.courier);
    await app.waitForView('order-row');
    await openProof(app, order);
    await addPhoto(app);
    await confirmDelivery(app);

    const visit = await app.waitUntil('visit', async () => (await listVisits(order))[0]);
    expect(visit).toMatchObject({ ...phone.position, scanMethod: 'ring', reviewState: 'none' });
    const photo = await app.waitUntil('photo', () => readPhoto(visit.photoPaths[0]));
    expect(await sharp(photo).metadata()).toMatchObject({ width: 1280, height: 960 });
  });

  it('locks offline, and uploads from a background task in a process with no screen', async () => {
    const { phone, team, launchApp, signIn, advanceTime, listVisits, readPhoto } =
      await createScenario();
    const order = await team.createOrder();
    const app = launchApp();
    await signIn(app, team.courier);
    await app.waitForView('order-row');
    await app.waitForIdle();
    app.setOnline(false);
    await openProof(app, order);
    await addPhoto(app);
    await confirmDelivery(app);

    app.setForeground(false);
    advanceTime(LOCK_TIME_MS);
    app.setForeground(true);
    await app.waitForView('Session locked');
    expect(app.listTexts().join()).not.toContain(order.customer.name);
    expect(await listVisits(order)).toEqual([]);
    expect([...phone.optionsByTaskName.values()]).toEqual([{ minimumInterval: 15 }]);

    app.kill();
    phone.isOnline = true;
    expect(await launchApp({ isHeadless: true }).runBackgroundTask()).toBe('success');
    const visits = await listVisits(order);
    expect(visits).toMatchObject([{ outcomeState: 'applied', reviewState: 'none' }]);
    expect(await readPhoto(visits[0].photoPaths[0])).not.toBeNull();
    await launchApp().waitForView('Session locked');
  });

  it("lists an out-of-zone delivery by push, and stores the supervisor's decision", async () => {
    const { team, launchApp, signIn, listVisits, deliverOrder } = await createScenario();
    const order = await team.createOrder();
    const app = launchApp();
    await signIn(app, team.supervisor);
    await app.waitForView(/^Out of zone: 0/);
    await deliverOrder(order, OUTSIDE_ZONE_POSITION);
    await app.pressView(/^Out of zone: 1/);
    await app.waitForView('review-card');
    await app.pressView('Accept');
    await app.waitForIdle();
    await app.waitUntil('decision', async () => (await listVisits(order))[0].reviewedAt);
    expect(await listVisits(order)).toMatchObject([{ reviewState: 'accepted' }]);
  });

  it.each(['courier', 'supervisor'] as const)("opens each of a %s's routes", async (role) => {
    const { team, launchApp, signIn, deliverOrder } = await createScenario();
    const visit = await deliverOrder(await team.createOrder(), OUTSIDE_ZONE_POSITION);
    const order = await team.createOrder({ cycle: CYCLE });
    const app = launchApp();
    await signIn(app, team[role]);
    const navigation = findNavigation((await app.waitForView('Settings')).fiber);
    await app.waitForIdle();

    const subjects = {
      orderId: order.id,
      visitId: visit.id,
      courierId: team.courier.id,
      customerId: order.customerId,
      date: order.dueDate,
    };
    for (const route of listRoutes(navigation, subjects)) {
      route.open();
      await app.waitForIdle();
      expect(navigation.getCurrentRoute()?.name).toBe(route.name);
    }
  });

  it.each([
    ['courier', 'Show map'],
    ['supervisor', 'Heat map'],
  ] as const)("draws a %s's zone and pin on the native map", async (role, mapSelector) => {
    const { team, launchApp, signIn, deliverOrder } = await createScenario();
    await deliverOrder(await team.createOrder(), OUTSIDE_ZONE_POSITION);
    await team.createOrder({ routeSequence: 2 });
    const app = launchApp();
    await signIn(app, team[role]);
    await app.pressView(mapSelector);
    await app.waitForView(isAndroid ? 'RNMapsGooglePolygon' : 'RNMapsPolygon');
    await app.waitForView('RNMapsMarker');
  });

  it.runIf(isAndroid)('completes a sign-in during which the process was killed', async () => {
    const { team, launchApp, authorizeUser } = await createScenario();
    const order = await team.createOrder();
    const initialUrl = await authorizeUser(launchApp(), team.courier);
    await launchApp({ initialUrl }).waitForView(order.customer.name);
  });

  it.runIf(isAndroid)('closes the photo camera on the lock', async () => {
    const { team, launchApp, signIn, advanceTime } = await createScenario();
    const order = await team.createOrder();
    const app = launchApp();
    await signIn(app, team.courier);
    await app.waitForView('order-row');
    await openProof(app, order);
    await app.pressView('add-photo');
    await app.waitForView('photo-camera');
    advanceTime(LOCK_TIME_MS);
    await app.waitForView('Session locked');
    expect(app.findView('photo-camera')).toBeUndefined();

    await signIn(app, team.otherCourier);
    await app.waitForView('Settings');
    expect(app.findView('photo-camera')).toBeUndefined();
  });

  it.runIf(isAndroid)(
    'without Google Play services, draws its own map and says so on Scan',
    async () => {
      const { phone, team, launchApp, signIn } = await createScenario();
      await team.createOrder();
      phone.hasPlayServices = false;
      const app = launchApp();
      await signIn(app, team.courier);
      await app.pressView('Show map');
      await app.pressView('Zoom in');
      await app.waitForView(/^map-pin-/);
      await app.pressView('Scan');
      await app.waitForView(/Google Play services/);
    },
  );

  it('runs on a host that reports errors, raw text and unlisted native methods', async () => {
    const { phone, launchApp } = await createScenario();
    const { global } = launchApp({ isHeadless: true });
    global.expo.modules.ExpoLocation.geocodeAsync('Lima');
    const { createNode, completeRoot } = global.nativeFabricUIManager;
    completeRoot(1, [createNode(2, 'RCTRawText', 1, { text: ' ' })]);
    global.setTimeout(() => new global.Array().toSorted());

    await expect
      .poll(() => [...phone.faults], WAIT_OPTIONS)
      .toEqual([
        'Unlisted native method: ExpoLocation.geocodeAsync',
        expect.stringContaining('Raw text outside <Text>'),
        expect.stringContaining('toSorted is not a function'),
      ]);
    phone.faults.clear();
  });
});
