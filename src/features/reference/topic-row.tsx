import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Prose } from '@/components/code/prose';
import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import type { Definition } from '@/engine/schema/topic';
import { getSpokenCode, getSpokenProse } from '@/engine/text/spoken-code';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';
import { Touchable } from '@/ui/touchable';

const NAME_COLUMN_WIDTH = 64;
/** Above this font scale, the name stands over the summary instead of beside it. */
const MAX_INLINE_FONT_SCALE = 1.3;

export interface TopicSelection {
  /** The topic in the detail pane, if there is one. */
  selectedTopicId: string | undefined;
  onSelect(topicId: string): void;
}

interface TopicRowProps extends Pick<TopicSelection, 'onSelect'> {
  entry: ReferenceEntry;
  matchedDefinitions?: readonly Definition[];
  isSelected: boolean;
}

export const TopicRow = memo(function TopicRow({
  entry: { topic, details },
  matchedDefinitions = [],
  isSelected,
  onSelect,
}: TopicRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const spokenLines = [{ code: topic.name, meaning: details.summary }, ...matchedDefinitions].map(
    ({ code, meaning }) => `${getSpokenCode(code)}: ${getSpokenProse(meaning)}`,
  );
  return (
    <Touchable
      label={spokenLines.join(' ')}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(topic.id)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.content, fontScale <= MAX_INLINE_FONT_SCALE && styles.inlineContent]}>
        <Text variant="codeLargeStrong" color="command" style={{ minWidth: NAME_COLUMN_WIDTH * fontScale }}>
          {topic.name}
        </Text>
        <View style={styles.texts}>
          <Prose variant="secondary">{details.summary}</Prose>
          {topic.kind === 'command' && matchedDefinitions.length === 0 && (
            <Text variant="codeStrong" color="option">
              {topic.optionNames.join(' ')}
            </Text>
          )}
          {matchedDefinitions.map(({ code, meaning }) => (
            <View key={code}>
              <Text variant="codeStrong" color="option">
                {code}
              </Text>
              <Prose variant="secondary" color="textMuted">
                {meaning}
              </Prose>
            </View>
          ))}
        </View>
      </View>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: -SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.button,
  },
  selectedRow: { backgroundColor: colors.accentBackground },
  content: { flex: 1, columnGap: SPACING.sm },
  inlineContent: { flexDirection: 'row' },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2, paddingTop: 3 },
}));
