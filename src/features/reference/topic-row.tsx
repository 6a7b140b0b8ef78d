import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Prose } from '@/components/code/prose';
import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import type { Definition } from '@/engine/schema/topic';
import { getPlainText } from '@/engine/text/plain-text';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import { DARK_COLORS } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

const NAME_WIDTH = 72;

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

function getFirstSentence(prose: string): string {
  return prose.replace(/\. [A-Z].*/, '.');
}

export const TopicRow = memo(function TopicRow({
  entry: { topic, details },
  matchedDefinitions = [],
  isSelected,
  onSelect,
}: TopicRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const summary = getFirstSentence(details.summary);
  const optionNames = topic.kind === 'command' && matchedDefinitions.length === 0 ? topic.optionNames : [];
  const definitionTexts = matchedDefinitions.map(({ code, meaning }) => `${code}: ${meaning}`);
  const description = getPlainText([summary, ...optionNames, ...definitionTexts].join(' '));
  const fullName = [topic.name, topic.title].filter(Boolean).join(' ');
  return (
    <Touchable
      label={`${fullName}: ${description}`}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(topic.id)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.content, !hasLargeText && styles.inlineContent]}>
        <View style={styles.nameChip}>
          <Text variant="codeLargeStrong" style={styles.name}>
            {topic.name}
          </Text>
        </View>
        <View style={styles.texts}>
          {topic.title !== undefined && <Text variant="secondaryStrong">{topic.title}</Text>}
          <Prose variant="secondary">{summary}</Prose>
          {optionNames.length > 0 && (
            <View style={styles.options}>
              {optionNames.map((optionName) => (
                <Text key={optionName} variant="codeStrong" color="option">
                  {optionName}
                </Text>
              ))}
            </View>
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
  content: { flex: 1, columnGap: SPACING.md, rowGap: SPACING.xs },
  nameChip: {
    minWidth: NAME_WIDTH,
    alignSelf: 'flex-start',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.key,
    backgroundColor: colors.terminalBackground,
  },
  name: { color: DARK_COLORS.command },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  inlineContent: { flexDirection: 'row' },
  texts: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', gap: 2 },
}));
