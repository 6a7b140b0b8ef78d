import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Span } from '@/engine/syntax/span';
import { formatCode, formatList } from '@/engine/text/prose';
import { ArchMarker } from '@/ui/arch/arch-marker';
import { Card } from '@/ui/display/card';
import { Notice } from '@/ui/display/notice';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';

import { Prose } from '../code/prose';
import { CommandCardView } from './command-card-view';
import type { ExplanationItem } from './explanation-items';
import { RiskView } from './risk-view';
import { StepView } from './step-view';

interface ExplanationItemViewProps {
  item: ExplanationItem;
  /** The span in `item` that explains the tapped word. */
  selectedSpan: Span | undefined;
}

function PartHeading({ number, title }: { number: number; title: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <ArchMarker width={24} backgroundColor={useColors().text}>
        <Text variant="secondaryStrong" color="background" allowFontScaling={false}>
          {number}
        </Text>
      </ArchMarker>
      <Text variant="subheading" role="heading">
        {title}
      </Text>
    </View>
  );
}

export const ExplanationItemView = memo(function ExplanationItemView({
  item,
  selectedSpan,
}: ExplanationItemViewProps): ReactElement {
  switch (item.kind) {
    case 'heading':
      return <PartHeading number={item.number} title={item.title} />;
    case 'step':
      return <StepView item={item} selectedSpan={selectedSpan} />;
    case 'card':
      return <CommandCardView card={item.card} selectedSpan={selectedSpan} />;
    case 'risk':
      return <RiskView risk={item.risk} code={item.code} />;
    case 'note':
      return (
        <Notice tone={selectedSpan ? 'accent' : 'neutral'} icon={Info} title={item.note.title}>
          <Prose variant="secondary">{item.note.description}</Prose>
        </Notice>
      );
    case 'unchecked':
      return (
        <Notice tone="neutral" icon={EyeOff} title="Not checked">
          {item.groups.map(({ kind, headline, codes }) => (
            <Prose key={kind} variant="secondary">{`${headline}: ${formatList(codes.map(formatCode))}.`}</Prose>
          ))}
        </Notice>
      );
    case 'message':
      return (
        <Card>
          <Text>{item.message}</Text>
        </Card>
      );
  }
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
});
