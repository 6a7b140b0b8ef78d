import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Explanation, ParseFailure } from '@/engine/explainer/explanation';
import type { Span } from '@/engine/syntax/span';
import { playSelectionHaptic } from '@/ui/feedback/haptics';
import { ContentColumn } from '@/ui/layout/screen';
import { SPACING } from '@/ui/theme/metrics';

import { ExplanationItemView } from './explanation-item-view';
import {
  type ExplanationItem,
  type ExplanationTarget,
  findExplanationTarget,
  findWarningsIndex,
  listExplanationItems,
} from './explanation-items';
import { FindingsSummary } from './findings-summary';
import { ParseFailureNotice } from './parse-failure-notice';
import { SourceView } from './source-view';
import { UncheckedSourceMessage } from './unchecked-source-message';

/** The scrolling result of explaining one text. Give it a new `key` when `result` changes. */
export function ExplanationView({ result }: { result: Explanation | ParseFailure }): ReactElement {
  const listRef = useRef<FlashListRef<ExplanationItem>>(null);
  const isMotionReduced = useReducedMotion();
  const items = useMemo(() => listExplanationItems(result), [result]);
  // Rendering only the header in the first frame reduces input latency.
  const renderedItems = useDeferredValue(items, []);
  const [selection, setSelection] = useState<ExplanationTarget>();

  const scrollToItem = useCallback(
    (index: number) => void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced }),
    [isMotionReduced],
  );
  const selectToken = useCallback(
    (tokenSpan: Span) => {
      const target = findExplanationTarget(items, tokenSpan);
      if (target) {
        playSelectionHaptic();
        setSelection(target);
        scrollToItem(target.itemIndex);
      }
    },
    [items, scrollToItem],
  );

  return (
    <FlashList
      ref={listRef}
      data={renderedItems}
      extraData={selection}
      keyboardShouldPersistTaps="handled"
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ContentColumn style={styles.item}>
          <SourceView
            source={result.source}
            tokens={result.tokens}
            tip={result.kind === 'explanation' ? 'Tap any part to jump to its meaning.' : undefined}
            onPressToken={selectToken}
          />
          {result.kind === 'explanation' ? (
            <FindingsSummary explanation={result} onPress={() => scrollToItem(findWarningsIndex(items))} />
          ) : (
            <ParseFailureNotice failure={result} />
          )}
        </ContentColumn>
      }
      ListEmptyComponent={items.length > 0 ? null : UncheckedSourceMessage}
      renderItem={({ item, index }) => (
        <ContentColumn style={(item.kind !== 'step' || item.isLast) && styles.item}>
          <ExplanationItemView item={item} selectedSpan={selection?.itemIndex === index ? selection.span : undefined} />
        </ContentColumn>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  item: { gap: SPACING.md, paddingBottom: SPACING.md },
});
