import { type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

/** A collapsed chapter and the gap below it. */
const COLLAPSED_CHAPTER_HEIGHT = 84;
const LESSON_BOTTOM_MARGIN = 24;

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
  const previousChapterTop = Math.max(0, chapterTop - COLLAPSED_CHAPTER_HEIGHT);
  const minOffset = chapterTop + lessonBottom + LESSON_BOTTOM_MARGIN - viewportHeight;
  return minOffset <= previousChapterTop ? previousChapterTop : Math.max(chapterTop, minOffset);
}

/** Scrolls the open lesson into view, with the top of its chapter and the previous chapter if they fit. */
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
