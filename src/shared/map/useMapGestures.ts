import {useRef} from 'react';
import type {GestureResponderEvent, GestureResponderHandlers} from 'react-native';
import type {Point} from '../../domain/geo/mercator';
import {sum} from '../../domain/math';
import type {CameraMove} from './viewport';

/** A touch that moves less than this is a tap. It is generous, for unsteady hands. */
const TAP_SLOP = 12;

interface Gesture {
  /** The top left corner of the map in page coordinates. */
  origin: Point;
  touches: Point[];
  isTap: boolean;
}

function readTouches({nativeEvent}: GestureResponderEvent, origin: Point): Point[] {
  return nativeEvent.touches.map(({pageX, pageY}) => ({x: pageX - origin.x, y: pageY - origin.y}));
}

function calculateCentroid(touches: readonly Point[]): Point {
  return {
    x: sum(touches.map(({x}) => x)) / touches.length,
    y: sum(touches.map(({y}) => y)) / touches.length,
  };
}

function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function calculateSpread([first, second]: readonly Point[]): number {
  return second ? Math.max(calculateDistance(first, second), 1) : 1;
}

/** Responder handlers for a view without touchable children: tap, drag and pinch. */
export function useMapGestures(
  onMove: (move: CameraMove) => void,
  onTap: (pixel: Point) => void,
): GestureResponderHandlers {
  const gestureRef = useRef<Gesture>({origin: {x: 0, y: 0}, touches: [], isTap: false});

  const startGesture = ({nativeEvent}: GestureResponderEvent): boolean => {
    const {pageX, pageY, locationX, locationY} = nativeEvent;
    const origin = {x: pageX - locationX, y: pageY - locationY};
    gestureRef.current = {origin, touches: [{x: locationX, y: locationY}], isTap: true};
    // True keeps an enclosing Android ScrollView from taking the gesture.
    return true;
  };

  const continueGesture = (event: GestureResponderEvent): void => {
    const {origin, touches: previousTouches, isTap} = gestureRef.current;
    const touches = readTouches(event, origin);
    if (touches.length === previousTouches.length) {
      const [fromPixel, toPixel] = [previousTouches, touches].map(calculateCentroid);
      if (isTap && calculateDistance(fromPixel, toPixel) < TAP_SLOP) {
        return;
      }
      const zoomFactor = calculateSpread(touches) / calculateSpread(previousTouches);
      onMove({fromPixel, toPixel, zoomFactor});
    }
    gestureRef.current = {origin, touches, isTap: false};
  };

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: startGesture,
    onResponderMove: continueGesture,
    onResponderRelease: () => {
      if (gestureRef.current.isTap) {
        onTap(gestureRef.current.touches[0]);
      }
    },
  };
}
