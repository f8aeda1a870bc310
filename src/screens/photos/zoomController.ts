import { Animated, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import {
  clampOffset,
  IDENTITY_TRANSFORM,
  zoomAtPoint,
  type ZoomLayout,
  type ZoomTransform,
} from '@/utils/zoom';

const ANIMATION_DURATION_MS = 180;
const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 60;
const UNMEASURED_SIZE = { width: 1, height: 1 };

export interface ZoomController {
  readonly gesture: ComposedGesture;
  readonly style: Animated.WithAnimatedObject<ViewStyle>;
  readonly updateLayout: (changes: Partial<ZoomLayout>) => void;
  readonly zoomBy: (factor: number) => void;
  readonly resetZoom: () => void;
}

/** Pinch, pan and double-tap zoom. A horizontal drag at scale 1 calls `onSwipe` instead, with 1 for leftwards. */
export function createZoomController(onSwipe: (direction: 1 | -1) => void): ZoomController {
  const values = { scale: new Animated.Value(1), x: new Animated.Value(0), y: new Animated.Value(0) };
  const properties = ['scale', 'x', 'y'] as const;
  let layout: ZoomLayout = { viewport: UNMEASURED_SIZE, image: UNMEASURED_SIZE };
  let transform = IDENTITY_TRANSFORM;
  let isSwiping = false;

  function setTransform(next: ZoomTransform): void {
    transform = next;
    properties.forEach((property) => values[property].setValue(next[property]));
  }

  function animateTransform(next: ZoomTransform): void {
    transform = next;
    for (const property of properties) {
      Animated.timing(values[property], {
        toValue: next[property],
        duration: ANIMATION_DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      isSwiping = false;
      setTransform(zoomAtPoint(transform, scaleChange, layout, { x: focalX, y: focalY }));
    });

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onStart(() => {
      isSwiping = transform.scale === 1;
    })
    .onChange(({ changeX, changeY }) => {
      const moved = { ...transform, x: transform.x + changeX };
      setTransform(isSwiping ? moved : clampOffset({ ...moved, y: moved.y + changeY }, layout));
    })
    .onEnd(({ translationX }) => {
      if (!isSwiping) return;
      animateTransform(IDENTITY_TRANSFORM);
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) =>
      animateTransform(
        transform.scale > 1 ? IDENTITY_TRANSFORM : zoomAtPoint(transform, DOUBLE_TAP_SCALE, layout, point),
      ),
    );

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    style: { transform: [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }] },
    updateLayout: (changes) => {
      layout = { ...layout, ...changes };
    },
    zoomBy: (factor) => animateTransform(zoomAtPoint(transform, factor, layout)),
    resetZoom: () => setTransform(IDENTITY_TRANSFORM),
  };
}
