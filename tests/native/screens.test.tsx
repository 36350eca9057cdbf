import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { Hono } from 'hono';
import { Text, View } from 'react-native';
import { App } from '../../App';
import { createRoutes } from '../../dev/in-memory-server/routes';
import { createServerState } from '../../dev/in-memory-server/server-state';
import { createInAppCamera } from '../../src/platform/inAppCamera';
import { NativeMapView } from '../../src/platform/native/NativeMapView';
import { createAuthPlatform, MINUTE_MS } from '../../src/services/auth/testing/authPlatform';
import {
  createDeliveryInput,
  createOrderFixture,
  createProfileFixture,
} from '../../src/services/testing/fixtures';
import { findNavigation, listRoutes } from './testing/route-tour';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));

// With a cold cache, the test includes the transformation of the whole app.
jest.setTimeout(300_000);

const WAIT_OPTIONS = { timeout: 20_000 };
const FEATURES_DIRECTORY = join(__dirname, '../../src/features');

function listScreens() {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /screens.\w+Screen\.tsx$/.test(path))
    .map((path) => jest.requireActual(join(FEATURES_DIRECTORY, path))[basename(path, '.tsx')]);
}

const listRawTexts = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && type !== 'Text').flatMap(
    ({ children }) => children.filter((child) => typeof child === 'string'),
  );

/** Answers axios from the in-memory server. An authorization code is the id of its user. */
function installServer(state) {
  const routes = new Hono()
    .get('/health', ({ json }) => json({}))
    .post('/auth/session', async ({ req, json }) => {
      const { code } = await req.json();
      const expiresAt = new Date(Date.now() + 60 * MINUTE_MS).toISOString();
      return json({ token: code, expiresAt, profile: state.users.get(code) });
    })
    .route('/', createRoutes(state));
  axios.defaults.adapter = async (config) => {
    const { method, headers, data: body } = config;
    const result = await routes.request(axios.getUri(config), {
      method: method.toUpperCase(),
      headers: headers.toJSON(),
      body,
    });
    const response = {
      config,
      status: result.status,
      headers: Object.fromEntries(result.headers),
      data: await result.text(),
    };
    if (!result.ok)
      throw new AxiosError(`status=${result.status}`, undefined, config, null, response);
    return response;
  };
}

it('finds text outside <Text>, which only a phone refuses', () => {
  render(
    <View>
      raw<Text>wrapped</Text>
    </View>,
  );
  expect(listRawTexts()).toEqual(['raw']);
});

it('renders every screen with no error and no text outside <Text>', async () => {
  const courier = createProfileFixture({ offlineUnlockHours: 12 });
  const supervisor = createProfileFixture({ id: 'supervisor-1', role: 'supervisor' });
  const [order, deliveredOrder] = [createOrderFixture(), createOrderFixture()];
  installServer(
    createServerState({ users: [courier, supervisor], orders: [order, deliveredOrder] }),
  );
  const platform = Object.assign(createAuthPlatform(), {
    inAppCamera: createInAppCamera(),
    feedback: { playFeedback() {} },
    setSystemTheme() {},
    MapView: NativeMapView,
  });
  platform.location.requestAccess = async () => 'granted';
  const logError = jest.spyOn(console, 'error');
  const unrenderedScreens = new Set(listScreens());
  expect(unrenderedScreens.size).toBeGreaterThan(20);
  let session;

  /** Runs `action`, lets storage and the server answer, and inspects what is then mounted. */
  async function inspectScreens(action = async () => {}) {
    await act(action);
    await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
    for (const screenComponent of unrenderedScreens) {
      if (screen.UNSAFE_queryAllByType(screenComponent).length > 0) {
        unrenderedScreens.delete(screenComponent);
      }
    }
    expect(listRawTexts()).toEqual([]);
    expect(logError).not.toHaveBeenCalled();
  }

  async function pressButton(name: string | RegExp) {
    await screen.findByRole('button', { name, disabled: false }, WAIT_OPTIONS);
    await inspectScreens();
    fireEvent.press(screen.getByRole('button', { name }));
  }

  async function signIn({ id: code }) {
    platform.signInBrowser.requestAuthorization = async () => ({ type: 'authorized', code });
    await pressButton(/^(Corporate sign-in|Sign in again)$/);
  }

  async function openEveryRoute(visitId: string) {
    const settingsTab = await screen.findByText(
      'Settings',
      { includeHiddenElements: true },
      WAIT_OPTIONS,
    );
    const { id: orderId, courierId, customerId, dueDate: date } = order;
    const subjects = { orderId, courierId, customerId, date, visitId };
    for (const route of listRoutes(findNavigation(settingsTab._fiber), subjects)) {
      await inspectScreens(async () => route.open());
    }
  }

  render(<App platform={platform} onSessionChange={(value) => (session = value)} />);
  await signIn(courier);
  for (const label of ['New PIN', 'Repeat the PIN']) {
    fireEvent.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), '482915');
  }
  await pressButton('Save PIN');
  await screen.findAllByText(order.customer.address, {}, WAIT_OPTIONS);
  const delivery = createDeliveryInput(deliveredOrder);
  await inspectScreens(() => session.commands.confirmDelivery([delivery]));
  fireEvent(screen.getByTestId('ring-scanner-input'), 'submitEditing', {
    nativeEvent: { text: order.qrValue },
  });
  await screen.findByTestId('confirm-delivery', {}, WAIT_OPTIONS);
  await inspectScreens();
  await openEveryRoute(delivery.id);

  platform.idleClock.advanceTime(16 * MINUTE_MS);
  await inspectScreens(async () => platform.setForeground(true));
  await signIn(supervisor);
  await openEveryRoute(delivery.id);

  expect(Array.from(unrenderedScreens, ({ name }) => name)).toEqual([]);
});
