import { fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Circle, Marker, Polygon, Polyline } from 'react-native-maps';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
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

it('fits the bounds, and fits again when they change', () => {
  render(createMap());
  expect(getMap().props.region).toEqual({
    latitude: -12.5,
    longitude: -77,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });
  screen.rerender(createMap({ bounds: { ...bounds, north: -11 } }));
  expect(getMap().props.region).toMatchObject({ latitude: -12, latitudeDelta: 2 });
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
