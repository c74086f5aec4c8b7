import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import type {NativeViews} from '../ports/NativeViews';
import type {TileMapProps} from '../ports/TileMap';
import {MapboxMap} from './MapboxMap';

async function setUpMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  // On Android this call creates a map view, which crashes without the token.
  setTelemetryEnabled(false);
}

/** Mapbox is set up when the first map is shown, so that it adds nothing to the launch. */
export function createTileMap(accessToken: string | null): NativeViews['TileMap'] {
  if (accessToken === null) {
    return null;
  }
  let setup: Promise<void> | null = null;
  const ensureSetup = () => (setup ??= setUpMapbox(accessToken));

  return function TileMap(props: TileMapProps): ReactElement | null {
    const [isReady, setIsReady] = useState(false);
    const reportError = useEffectEvent(() => props.onLoadError());
    useEffect(() => {
      ensureSetup().then(
        () => setIsReady(true),
        () => reportError(),
      );
    }, []);
    return isReady ? <MapboxMap {...props} /> : null;
  };
}
