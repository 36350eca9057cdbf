import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native-svg';
import '../../i18n/i18n';
import { SchematicMap } from './SchematicMap';

const bounds = { south: -12.1, west: -77.1, north: -12, east: -77 };
const center = { lat: -12.05, lng: -77.05 };
const createMap = (props) => <SchematicMap bounds={bounds} accessibilityLabel="Map" {...props} />;

function renderMap(props) {
  render(createMap(props));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 480 } } });
}

function createCircleRing(radius, pointCount) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return [center.lng + radius * Math.cos(angle), center.lat + radius * Math.sin(angle)];
  });
}

it('captions pins with a readable count or text, and draws the highlighted one last', () => {
  const onPinPress = jest.fn();
  const pins = [
    { id: 'next', ...center, color: '#F59E0B', text: '241', isHighlighted: true },
    { id: 'cluster', ...center, color: '#0A6E42', count: 38, text: '7' },
    { id: 'single', ...center, color: '#0A6E42', count: 1 },
    { id: 'outside', lat: -11, lng: -76, color: '#0A6E42', text: '9' },
  ];
  renderMap({ pins, onPinPress, userPosition: center });

  expect(screen.UNSAFE_getAllByType(Text).map(({ props }) => [props.children, props.fill])).toEqual(
    [
      ['38', '#FFFFFF'],
      ['241', '#111827'],
    ],
  );
  screen.getAllByTestId(/^map-pin-/).forEach((pin) => fireEvent.press(pin));
  expect(onPinPress.mock.calls.flat()).toEqual(['cluster', 'single', 'next']);
  expect(screen.getByTestId('map-user-position')).toBeOnTheScreen();
});

it('draws a zone of 50,000 points and its hole with only the points that the screen resolves', () => {
  const coordinates = [[createCircleRing(0.04, 49_000), createCircleRing(0.01, 1000)]];
  renderMap({ zones: [{ id: 'z1', geometry: { type: 'MultiPolygon', coordinates } }] });
  const { d: path } = screen.getByTestId('map-zone').props;
  expect(path.match(/M/g)).toHaveLength(2);
  expect(path.match(/L/g).length).toBeLessThan(1000);
});

it('reports its first viewport, follows focusBounds, and keeps a zoom across equal bounds', () => {
  const handlers = { onViewportChange: jest.fn(), onBoundsChange: jest.fn() };
  const getZoom = () => handlers.onViewportChange.mock.lastCall[0].zoom;
  renderMap(handlers);
  const initialZoom = getZoom();
  expect(initialZoom).toBeCloseTo(Math.log2((360 * 360) / (256 * 0.1)));
  expect(handlers.onBoundsChange).not.toHaveBeenCalled();

  const [zoomInButton, , resetButton] = screen.getAllByRole('button');
  fireEvent.press(zoomInButton);
  screen.rerender(createMap({ ...handlers, bounds: { ...bounds } }));
  expect(getZoom()).toBeCloseTo(initialZoom + 1);

  const focusBounds = { south: -12.025, west: -77.025, north: -12, east: -77 };
  screen.rerender(createMap({ ...handlers, focusBounds }));
  expect(getZoom()).toBeCloseTo(initialZoom + 2);

  fireEvent.press(resetButton);
  expect(getZoom()).toBeCloseTo(initialZoom);
  expect(handlers.onViewportChange).toHaveBeenCalledTimes(4);
  expect(handlers.onBoundsChange).toHaveBeenCalledTimes(3);
});
