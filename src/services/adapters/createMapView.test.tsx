import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createMapView } from './createMapView';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
}));

async function renderMap(overrides = {}) {
  const MapView = createMapView('pk.test');
  await renderAsync(
    <MapView
      center={{ lat: 53.33, lon: 6.52 }}
      zoomLevel={14}
      isDark={false}
      pinColor="red"
      pinOutlineColor="white"
      onLoad={() => {}}
      {...overrides}
    />,
  );
}

beforeEach(() => jest.clearAllMocks());

it('does not start Mapbox before a map is shown', () => {
  createMapView('pk.test');

  expect(setAccessToken).not.toHaveBeenCalled();
});

it('makes no other Mapbox call until the token is set', async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

it('switches telemetry off', async () => {
  await renderMap();

  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

it('centres the map on the pin, longitude first', async () => {
  await renderMap();

  const { centerCoordinate } = screen.root.findByType('Camera').props;
  const { shape } = screen.root.findByType('ShapeSource').props;
  expect(centerCoordinate).toEqual([6.52, 53.33]);
  expect(shape.coordinates).toEqual([6.52, 53.33]);
});

it('uses the dark style in dark mode', async () => {
  await renderMap({ isDark: true });

  expect(screen.root).toHaveProp('styleURL', 'mapbox://styles/mapbox/dark-v11');
});

it('reports when the map has loaded', async () => {
  const onLoad = jest.fn();
  await renderMap({ onLoad });

  fireEvent(screen.root, 'didFinishLoadingMap');

  expect(onLoad).toHaveBeenCalledTimes(1);
});
