import {useMemo, useState} from 'react';
import type {LatLng} from '../../domain/geo/coordinates';
import {
  fitCamera,
  moveCamera,
  type Camera,
  type CameraMove,
  type Size,
  type Viewport,
} from './viewport';

interface ViewportControl {
  /** Keeps its identity while its values stay the same. */
  viewport: Viewport;
  applyMove: (move: CameraMove) => void;
  /** Stops the camera from following the content. */
  holdCamera: () => void;
}

/**
 * The viewport follows `positions`. When `isInteractive`, it fits only the first of them to arrive,
 * so that neither a new pin nor GPS jitter moves the map under the user's finger.
 */
export function useViewport(
  positions: readonly LatLng[],
  {width, height}: Size,
  isInteractive: boolean,
): ViewportControl {
  const [heldCamera, setHeldCamera] = useState<Camera | null>(null);
  const camera = heldCamera ?? fitCamera(positions, {width, height});
  if (isInteractive && heldCamera === null && positions.length > 0) {
    setHeldCamera(camera);
  }
  const {x, y} = camera.center;
  const {pixelsPerUnit} = camera;
  const viewport = useMemo(
    () => ({center: {x, y}, pixelsPerUnit, width, height}),
    [x, y, pixelsPerUnit, width, height],
  );
  return {
    viewport,
    applyMove: move => setHeldCamera(current => moveCamera({...viewport, ...current}, move)),
    holdCamera: () => setHeldCamera(current => current ?? camera),
  };
}
