import { useEffect, useState } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  measure,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spacing } from '../../config/layout';
import {
  calculateEdgeVelocity,
  findDropIndex,
  getStripBottom,
  type Point,
  type WeekGeometry,
} from '../../domain/plan/dragGeometry';

export const DRAG_HOLD_MS = 300;

interface Drag {
  geometry: WeekGeometry;
  /** The week's top left corner in the window. */
  origin: Point;
  /** Where the finger holds the card, from the card's top left corner. */
  pointerOffset: Point;
}

export type WeekDrag = ReturnType<typeof useWeekDrag>;

/** Tracks a drag on the UI thread. React renders only when it starts and when it ends. */
export function useWeekDrag(
  columnPitch: number,
  onDrop: (itemId: string, dayIndex: number) => void,
) {
  const weekRef = useAnimatedRef<View>();
  const stripRef = useAnimatedRef<View>();
  const columnsRef = useAnimatedRef<Animated.ScrollView>();
  const [draggedItemId, setDraggedItemId] = useState<string | null>(null);
  const drag = useSharedValue<Drag | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const scrollOffset = useSharedValue(0);

  const scrollHandler = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.x);
  });

  const dropIndex = useDerivedValue(() => {
    const current = drag.get();
    return current && findDropIndex(current.geometry, pointer.get(), scrollOffset.get());
  });

  const edgeScrolling = useFrameCallback(({ timeSincePreviousFrame }) => {
    const geometry = drag.get()?.geometry;
    if (!geometry) return;
    const distance = calculateEdgeVelocity(geometry, pointer.get()) * (timeSincePreviousFrame ?? 0);
    if (distance === 0) return;
    const contentWidth = 7 * columnPitch - spacing.smallGap + 2 * geometry.columnInset;
    const offset = Math.min(scrollOffset.get() + distance, contentWidth - geometry.width);
    scrollOffset.set(Math.max(0, offset));
    scrollTo(columnsRef, scrollOffset.get(), 0, false);
  }, false);

  useEffect(() => edgeScrolling.setActive(draggedItemId !== null), [draggedItemId, edgeScrolling]);

  // The card stays below the strip, so that it never hides the day under the finger.
  const draggedCardStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (!current) return { opacity: 0 };
    const { x, y } = pointer.get();
    const translateY = Math.max(y - current.pointerOffset.y, getStripBottom(current.geometry));
    return {
      opacity: 1,
      transform: [{ translateX: x - current.pointerOffset.x }, { translateY }, { rotate: '3deg' }],
    };
  });

  function createGesture(itemId: string) {
    return Gesture.Pan()
      .activateAfterLongPress(DRAG_HOLD_MS)
      .onStart(({ x, y, absoluteX, absoluteY }) => {
        const week = measure(weekRef);
        const strip = measure(stripRef);
        if (!week || !strip) return;
        const geometry = {
          width: week.width,
          height: week.height,
          strip: {
            left: strip.pageX - week.pageX,
            top: strip.pageY - week.pageY,
            width: strip.width,
            height: strip.height,
          },
          columnInset: spacing.gutter,
          columnPitch,
        };
        pointer.set({ x: absoluteX - week.pageX, y: absoluteY - week.pageY });
        drag.set({ geometry, origin: { x: week.pageX, y: week.pageY }, pointerOffset: { x, y } });
        scheduleOnRN(setDraggedItemId, itemId);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        const origin = drag.get()?.origin;
        if (origin) pointer.set({ x: absoluteX - origin.x, y: absoluteY - origin.y });
      })
      .onEnd((_event, isReleased) => {
        const geometry = drag.get()?.geometry;
        const dayIndex = geometry && findDropIndex(geometry, pointer.get(), scrollOffset.get());
        if (isReleased && typeof dayIndex === 'number') scheduleOnRN(onDrop, itemId, dayIndex);
        drag.set(null);
        scheduleOnRN(setDraggedItemId, null);
      });
  }

  return {
    weekRef,
    stripRef,
    columnsRef,
    scrollHandler,
    dropIndex,
    draggedItemId,
    draggedCardStyle,
    createGesture,
  };
}
