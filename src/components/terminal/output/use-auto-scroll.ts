import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The distance from the end, in points, within which a list counts as scrolled to its end. */
const END_TOLERANCE = 24;

interface AutoScroll<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** Scrolls to the end, and stays there until the user scrolls back. */
  resumeAutoScroll(): void;
  /** Handles a change in the size of the list or of its content. */
  handleResize(): void;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Keeps the end of a list visible while rows are added and measured, and while the keyboard resizes it. */
export function useAutoScroll<Item>(): AutoScroll<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const isEnabledRef = useRef(true);
  const lastScrollRef = useRef({ offset: 0, contentHeight: 0 });

  const handleResize = useCallback(() => {
    if (isEnabledRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }, []);

  const resumeAutoScroll = useCallback(() => {
    isEnabledRef.current = true;
    handleResize();
  }, [handleResize]);

  const handleScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const isAtEnd = contentHeight - nativeEvent.layoutMeasurement.height - offset <= END_TOLERANCE;
    // The offset also decreases when the content shrinks, which is not the user scrolling back.
    const isScrollingBack =
      offset < lastScrollRef.current.offset && contentHeight >= lastScrollRef.current.contentHeight;
    isEnabledRef.current = isAtEnd || (isEnabledRef.current && !isScrollingBack);
    lastScrollRef.current = { offset, contentHeight };
  }, []);

  return { listRef, resumeAutoScroll, handleResize, handleScroll };
}
