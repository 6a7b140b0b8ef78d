import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WordsStep } from '@/engine/explainer/explanation';
import type { Span } from '@/engine/syntax/span';
import { formatCount } from '@/engine/text/prose';
import { ListCardSegment } from '@/ui/display/card';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

import { CodeChip } from '../code/code-chip';
import { DefinitionRow } from '../code/definition-row';
import { Prose } from '../code/prose';
import type { ExplanationItem } from './explanation-items';
import { SelectionHighlight } from './selection-highlight';

const MAX_VISIBLE_WORD_COUNT = 40;

interface StepViewProps {
  item: Extract<ExplanationItem, { kind: 'step' }>;
  selectedSpan: Span | undefined;
}

function WordList({ words }: Pick<WordsStep, 'words'>): ReactElement {
  const maxLineCount = Math.ceil(useWindowDimensions().fontScale);
  const omittedCount = words.length - MAX_VISIBLE_WORD_COUNT;
  return (
    <View style={styles.words}>
      <Text variant="secondary" color="textMuted" style={styles.wordCount}>
        {formatCount(words.length, 'word')}
      </Text>
      {words.slice(0, MAX_VISIBLE_WORD_COUNT).map(({ text, role }, index) => (
        <CodeChip key={index} code={text} syntaxRole={role} maxLineCount={maxLineCount} />
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="textMuted">
          and {formatCount(omittedCount, 'more word')}
        </Text>
      )}
    </View>
  );
}

export function StepView({ item: { step, caption, isFirst, isLast }, selectedSpan }: StepViewProps): ReactElement {
  return (
    <ListCardSegment isFirst={isFirst} isLast={isLast}>
      {caption !== undefined && (
        <Text variant="label" color="textMuted" style={styles.caption}>
          {caption}
        </Text>
      )}
      {step.kind === 'words' ? (
        <WordList words={step.words} />
      ) : (
        <SelectionHighlight isSelected={step.span === selectedSpan}>
          <DefinitionRow code={step.code} syntaxRole={step.role}>
            <Prose variant="secondary">{step.description}</Prose>
          </DefinitionRow>
        </SelectionHighlight>
      )}
    </ListCardSegment>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
  wordCount: { marginRight: SPACING.xs },
});
