import { readFileSync } from 'node:fs';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends jest.requireActual('react').Component {
    animateToRegion = mockAnimateToRegion;
    render() {
      return this.props.children;
    }
  },
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));

const bounds = { south: -13, west: -78, north: -12, east: -76 };
const address = { lat: -12.5, lng: -77 };
const createMap = (props = {}) => (
  <NativeMapView bounds={bounds} accessibilityLabel="Map" {...props} />
);
const getMap = () => screen.UNSAFE_getByType(MapView);

const layOutMap = (width = 360) =>
  act(() => screen.getByLabelText('Map').props.onLayout({ nativeEvent: { layout: { width } } }));
const listMoveLatitudes = () => mockAnimateToRegion.mock.calls.map(([{ latitude }]) => latitude);

beforeEach(() => mockAnimateToRegion.mockClear());

it('fits the bounds with no region prop, and moves only when their values change', () => {
  render(createMap());
  layOutMap();
  expect(getMap().props).not.toHaveProperty('region');
  expect(getMap().props.initialRegion).toEqual({
    latitude: -12.5,
    longitude: -77,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });
  screen.rerender(createMap({ bounds: { ...bounds } }));
  screen.rerender(createMap({ bounds: { ...bounds, north: -11 } }));
  expect(listMoveLatitudes()).toEqual([-12]);
});

it('moves to each new focusBounds object, once it has a size', () => {
  const focusBounds = { ...bounds, south: -12.5 };
  render(createMap());
  screen.rerender(createMap({ focusBounds }));
  expect(listMoveLatitudes()).toEqual([]);
  layOutMap();
  screen.rerender(createMap({ focusBounds }));
  screen.rerender(createMap({ focusBounds: { ...focusBounds } }));
  screen.rerender(createMap());
  expect(listMoveLatitudes()).toEqual([-12.25, -12.25]);
});

it('reports the viewport after the first layout and after each move', () => {
  const onViewportChange = jest.fn();
  render(createMap({ onViewportChange }));
  layOutMap(256);
  fireEvent(getMap(), 'regionChangeComplete', {
    latitude: -12,
    longitude: -77,
    latitudeDelta: 1,
    longitudeDelta: 360 / 2 ** 10,
  });
  expect(onViewportChange.mock.calls.map(([{ zoom }]) => zoom)).toEqual([Math.log2(180), 10]);
});

it('uses a library release whose Android view inserts a child without replacing another', () => {
  const sourcePath = 'node_modules/react-native-maps/android/src/main/java/com/rnmaps/maps';
  const source = readFileSync(`${sourcePath}/MapView.java`, 'utf8');
  expect(source).toContain('features.add(index, ');
  expect(source).not.toContain('features.set(index, ');
});

it('is a labelled image that ignores touches when it has no handler', () => {
  render(createMap());
  expect(screen.getByRole('img', { name: 'Map' })).toHaveStyle({ pointerEvents: 'none' });
  expect(getMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

it('reports the visible region within the range that the API accepts', () => {
  const onBoundsChange = jest.fn();
  render(createMap({ onBoundsChange }));
  fireEvent(getMap(), 'regionChangeComplete', {
    latitude: -12,
    longitude: -77,
    latitudeDelta: 170,
    longitudeDelta: 300,
  });
  expect(onBoundsChange).toHaveBeenCalledWith({ south: -90, west: -180, north: 73, east: 73 });
});

it('draws one circle per heat cell and no marker, with the densest on top', () => {
  const cells = Array.from({ length: 500 }, (_, index) => ({
    lat: -12 - index / 1000,
    lng: -77,
    count: 500 - index,
  }));
  render(createMap({ heatCells: { cells, cellSizeM: 100 } }));
  const circles = screen.UNSAFE_getAllByType(Circle);
  const findCircleProps = ({ lat }) =>
    circles.find(({ props }) => props.center.latitude === lat).props;
  expect(circles).toHaveLength(500);
  expect(screen.UNSAFE_queryAllByType(Marker)).toHaveLength(0);
  expect(findCircleProps(cells[0]).zIndex).toBeGreaterThan(findCircleProps(cells[499]).zIndex);
  expect(findCircleProps(cells[0]).fillColor).not.toBe(findCircleProps(cells[499]).fillColor);
});

it('draws zones, the radius and the connector at their coordinates', () => {
  const polygon = [
    [-12, -77],
    [-13, -77],
    [-13, -76],
  ];
  render(
    createMap({
      zones: [{ id: 'z1', name: 'Lince', contractorId: 'c1', polygon }],
      heatCells: { cells: [], cellSizeM: 100 },
      radius: { center: address, radiusM: 150 },
      connector: { from: address, to: { lat: -12.6, lng: -77.1 }, color: '#B02A37' },
    }),
  );
  expect(screen.UNSAFE_getByType(Polygon).props.coordinates[2]).toEqual({
    latitude: -13,
    longitude: -76,
  });
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(150);
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual([
    { latitude: -12.5, longitude: -77 },
    { latitude: -12.6, longitude: -77.1 },
  ]);
});

it('reports the id of a pressed pin', () => {
  const onPinPress = jest.fn();
  render(createMap({ pins: [{ id: 'visit-1', color: '#B02A37', ...address }], onPinPress }));
  fireEvent.press(screen.UNSAFE_getByType(Marker));
  expect(onPinPress).toHaveBeenCalledWith('visit-1');
});

it('draws each part of a zone with its holes', () => {
  const createRing = (lng) => [
    [lng, -12],
    [lng, -13],
    [lng + 1, -13],
  ];
  const coordinates = [[createRing(-78), createRing(-77.9)], [createRing(-76)]];
  render(createMap({ zones: [{ id: 'z1', geometry: { type: 'MultiPolygon', coordinates } }] }));
  const polygons = screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props);
  expect(polygons.map((polygon) => polygon.coordinates[0].longitude)).toEqual([-78, -76]);
  expect(polygons.map(({ holes }) => holes.map(([first]) => first.longitude))).toEqual([
    [-77.9],
    [],
  ]);
});

it('anchors a cluster at its centre and a stop at its tip, with the highlighted pin on top', () => {
  const pins = [
    { id: 'stop', color: '#0A6E42', text: '241', isHighlighted: true, ...address },
    { id: 'cluster', color: '#0A6E42', count: 12, ...address },
  ];
  render(createMap({ pins, userPosition: { ...address, accuracyM: 30 } }));
  const [stop, cluster, position] = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props);
  expect(stop.anchor.y).toBe(1);
  expect(stop.centerOffset.y).toBeLessThan(0);
  expect(cluster).toMatchObject({ anchor: { y: 0.5 }, centerOffset: { y: 0 } });
  expect(stop.zIndex).toBeGreaterThan(cluster.zIndex);
  expect(position.zIndex).toBeLessThan(cluster.zIndex);
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(30);
});
