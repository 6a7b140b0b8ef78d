import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MacNote } from '@/components/code/mac-note';
import { Prose } from '@/components/code/prose';
import type { ReferenceEntry } from '@/engine/reference/reference-entry';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { Button } from '@/ui/controls/button';
import { openTab } from '@/ui/controls/open-tab';
import { Text } from '@/ui/display/text';
import { ScreenFooter, ScreenScrollView } from '@/ui/layout/screen';
import { DARK_COLORS } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/ui/theme/typography';

import { DefinitionSection } from './definition-section';
import { ExampleSection } from './example-section';
import { MistakeSection } from './mistake-section';
import { ReviewBadge } from './review-badge';
import { SynopsisCard } from './synopsis-card';

function openSandbox(line: string): void {
  openTab({ pathname: '/shell', params: { line } });
}

export const TopicDetail = memo(function TopicDetail({ entry }: { entry: ReferenceEntry }): ReactElement {
  const { topic, details } = entry;
  const [firstExample] = topic.examples;
  return (
    <>
      <ScreenScrollView>
        <View style={styles.titleRow}>
          <View style={styles.names}>
            <Text
              variant="title"
              role="heading"
              color="command"
              aria-label={getSpokenCode(topic.name)}
              style={[styles.name, topic.title !== undefined && styles.symbolChip]}
            >
              {topic.name}
            </Text>
            {topic.title !== undefined && <Text variant="heading">{topic.title}</Text>}
          </View>
          <ReviewBadge topicId={topic.id} />
        </View>
        <Prose>{details.summary}</Prose>
        <SynopsisCard entry={entry} />
        <DefinitionSection entry={entry} />
        {details.macNote !== undefined && <MacNote note={details.macNote} />}
        <MistakeSection mistakes={topic.mistakes} />
        <ExampleSection examples={topic.examples} onSelect={openSandbox} />
      </ScreenScrollView>
      {firstExample && (
        <ScreenFooter>
          <Button
            label="Try it in the Undercroft"
            icon={SquareTerminal}
            onPress={() => openSandbox(firstExample.line)}
          />
        </ScreenFooter>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  names: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  name: { fontFamily: FONT_FAMILIES.monoStrong, lineHeight: 44 },
  symbolChip: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.key,
    overflow: 'hidden',
    fontSize: TEXT_VARIANTS.heading.fontSize,
    color: DARK_COLORS.command,
    backgroundColor: DARK_COLORS.terminalBackground,
  },
});
