import { type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

/** How much of the neighboring content stays visible above the chapter and below the lesson. */
const CONTEXT_HEIGHT = 84;

export interface ScrollMeasurements {
  viewportHeight: number;
  /** The top of the open chapter, relative to the list. */
  chapterTop: number;
  /** The bottom of the open lesson, relative to its chapter. */
  lessonBottom: number;
}

interface OpenLessonScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  updateMeasurements(changes: Partial<ScrollMeasurements>): void;
  /** Leaves the scroll position alone in later layouts. */
  stopScrolling(): void;
}

function getScrollOffset({ viewportHeight, chapterTop, lessonBottom }: ScrollMeasurements): number {
  const chapterOffset = chapterTop - CONTEXT_HEIGHT;
  const lessonOffset = chapterTop + lessonBottom + CONTEXT_HEIGHT - viewportHeight;
  return Math.max(0, chapterOffset, lessonOffset);
}

/** Scrolls to the open chapter, and further if its open lesson would be below the viewport. */
export function useOpenLessonScroll(): OpenLessonScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const isStoppedRef = useRef(false);
  const [measurements, setMeasurements] = useState({ viewportHeight: Infinity, chapterTop: 0, lessonBottom: 0 });
  const scrollOffset = getScrollOffset(measurements);

  useEffect(() => {
    if (!isStoppedRef.current) {
      scrollViewRef.current?.scrollTo({ y: scrollOffset, animated: false });
    }
  }, [scrollOffset]);

  return {
    scrollViewRef,
    updateMeasurements: (changes) => setMeasurements((previous) => ({ ...previous, ...changes })),
    stopScrolling() {
      isStoppedRef.current = true;
    },
  };
}
