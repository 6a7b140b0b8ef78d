import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ArgumentRow, CommandCard } from '@/engine/explainer/explanation';
import type { SyntaxRole } from '@/engine/syntax/highlight';
import type { Span } from '@/engine/syntax/span';
import { revealHiddenCharacters } from '@/engine/text/hidden-characters';
import { Badge } from '@/ui/display/badge';
import { ListCard } from '@/ui/display/card';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import { DefinitionRow } from '../code/definition-row';
import { MacNote } from '../code/mac-note';
import { Prose } from '../code/prose';
import { SelectionHighlight } from './selection-highlight';
import { SEVERITY_DISPLAY } from './severity-display';

const ROW_SYNTAX_ROLES: Record<ArgumentRow['kind'], SyntaxRole> = {
  subcommand: 'command',
  option: 'option',
  operand: 'plain',
  'wrapped-command': 'plain',
};

interface CommandCardViewProps {
  card: CommandCard;
  selectedSpan: Span | undefined;
}

function CardHeader({ card }: { card: CommandCard }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { invocation, name, summary, severity, remarks, macNote } = card;
  const isKnown = invocation.entry !== undefined || invocation.resolution === 'function';
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {!isKnown && <Icon icon={CircleQuestionMark} color="textMuted" />}
        <Text
          variant="codeLargeStrong"
          color={isKnown ? 'command' : 'text'}
          role="heading"
          numberOfLines={3}
          style={hasLargeText ? styles.fullWidthName : styles.name}
        >
          {revealHiddenCharacters(name) || '""'}
        </Text>
        {severity && <Badge label={SEVERITY_DISPLAY[severity].label} tone={severity} />}
      </View>
      <Prose variant={isKnown ? 'body' : 'secondary'} color={isKnown ? 'text' : 'textMuted'}>
        {summary}
      </Prose>
      {remarks.map((remark) => (
        <Prose key={remark} variant="secondary" color="textMuted">
          {remark}
        </Prose>
      ))}
      {macNote !== undefined && <MacNote note={macNote} />}
    </View>
  );
}

export function CommandCardView({ card, selectedSpan }: CommandCardViewProps): ReactElement {
  const styles = useStyles();
  const { invocation, rows, effect } = card;
  return (
    <ListCard style={!invocation.entry && styles.unlistedCard}>
      <SelectionHighlight isSelected={selectedSpan === invocation.nameWord.span || selectedSpan === invocation.span}>
        <CardHeader card={card} />
      </SelectionHighlight>
      {rows.map((row, index) => (
        <SelectionHighlight key={index} isSelected={row.span.start === selectedSpan?.start}>
          <DefinitionRow code={row.code} syntaxRole={ROW_SYNTAX_ROLES[row.kind]}>
            <Prose variant="secondary" color={row.isKnown ? 'text' : 'textMuted'}>
              {row.description}
            </Prose>
            {row.macNote !== undefined && <MacNote note={row.macNote} />}
          </DefinitionRow>
        </SelectionHighlight>
      ))}
      {effect !== undefined && (
        <View style={styles.effect}>
          <Icon icon={CornerDownRight} color="accentText" size={18} />
          <Prose variant="secondaryStrong">{effect}</Prose>
        </View>
      )}
    </ListCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  unlistedCard: { borderStyle: 'dashed', borderColor: colors.textMuted, backgroundColor: colors.background },
  header: { gap: SPACING.xs, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  fullWidthName: { flexGrow: 1 },
  effect: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.md },
}));
