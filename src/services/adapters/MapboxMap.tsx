import { Camera, CircleLayer, MapView, ShapeSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '../nativeViews';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/streets-v12';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';

export default function MapboxMap({
  center,
  zoomLevel,
  isDark,
  pinColor,
  pinOutlineColor,
  onLoad,
}: MapViewProps): ReactElement {
  const coordinates = [center.lon, center.lat];
  const cameraPosition = { centerCoordinate: coordinates, zoomLevel };

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
      onDidFinishLoadingMap={onLoad}
      // Without gestures, a drag on the map scrolls the screen.
      scrollEnabled={false}
      zoomEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // Mapbox's terms require both.
      logoEnabled
      attributionEnabled
      // An Android SurfaceView ignores clipping and screen transitions.
      surfaceView={false}
    >
      <Camera
        {...cameraPosition}
        defaultSettings={cameraPosition}
        animationMode="none"
        animationDuration={0}
      />
      <ShapeSource id="pin" shape={{ type: 'Point', coordinates }}>
        <CircleLayer
          id="pin-halo"
          style={{ ...PIN_HALO_STYLE, circleColor: pinColor }}
        />
        <CircleLayer
          id="pin-dot"
          style={{
            ...PIN_DOT_STYLE,
            circleColor: pinColor,
            circleStrokeColor: pinOutlineColor,
          }}
        />
      </ShapeSource>
    </MapView>
  );
}

const PIN_HALO_STYLE = { circleRadius: 22, circleOpacity: 0.2 };
const PIN_DOT_STYLE = { circleRadius: 7, circleStrokeWidth: 3 };
