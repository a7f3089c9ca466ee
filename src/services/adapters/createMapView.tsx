import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState, type ComponentType } from 'react';
import type { MapViewProps } from '../nativeViews';
import MapboxMap from './MapboxMap';

async function configureMapbox(accessToken: string): Promise<void> {
  // On Android the telemetry call creates a map, which needs the token.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** Returns a map component that starts the Mapbox SDK when it first mounts. */
export function createMapView(
  accessToken: string,
): ComponentType<MapViewProps> {
  let configuration: Promise<void> | undefined;

  return function MapView(props) {
    const [isConfigured, setIsConfigured] = useState(false);

    useEffect(() => {
      configuration ??= configureMapbox(accessToken);
      configuration.then(
        () => setIsConfigured(true),
        error => console.warn('Cannot configure Mapbox', error),
      );
    }, []);

    return isConfigured ? <MapboxMap {...props} /> : null;
  };
}
