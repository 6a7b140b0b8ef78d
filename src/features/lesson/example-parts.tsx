import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useExerciseMetrics } from '@/components/exercise/layout/use-exercise-metrics';
import { ReadOnlyNote } from '@/components/exercise/outcome/read-only-note';
import { highlightTokens } from '@/components/exercise/tokens/highlight-tokens';
import { SegmentedCode } from '@/components/exercise/tokens/segmented-code';
import { joinTokens } from '@/engine/grading/exercise-lines';
import type { ConceptCard } from '@/engine/schema/course';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { Card } from '@/ui/display/card';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

/** The width that labels wider than their code add to the row. */
const LABEL_OVERHANG = 84;

/** The example of a concept card, with a bracket and a label under each part. */
export function ExampleParts({ concept: { exampleParts, isReadOnly } }: { concept: ConceptCard }): ReactElement {
  const styles = useStyles();
  const { terminalWidth, fontScale, measureCodeWidth } = useExerciseMetrics();
  const partTexts = exampleParts.map(({ text }) => text);
  const partSegments = highlightTokens(partTexts);
  const isLarge = measureCodeWidth([joinTokens(partTexts)], 'codeLargeStrong') + LABEL_OVERHANG <= terminalWidth;
  const variant = isLarge ? 'codeLargeStrong' : 'codeStrong';
  const labelWrapWidth = (terminalWidth * fontScale) / (exampleParts.length + 1);
  return (
    <Card style={styles.card}>
      <View style={styles.parts}>
        {exampleParts.map(({ text, label }, partIndex) => (
          <View
            key={partIndex}
            accessible
            role="group"
            aria-label={`${getSpokenCode(text)}: ${label}`}
            style={styles.part}
          >
            <View style={styles.code}>
              <SegmentedCode segments={partSegments[partIndex] ?? []} variant={variant} />
              <View style={styles.bracket} />
            </View>
            <Text
              variant="caption"
              color="textMuted"
              isCentered
              style={{ maxWidth: Math.max(labelWrapWidth, measureCodeWidth([text], variant)) }}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
      {isReadOnly && <ReadOnlyNote />}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xs },
  parts: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 10 },
  part: { alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  code: { maxWidth: '100%' },
  bracket: {
    height: 6,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    borderColor: colors.prompt,
  },
}));
