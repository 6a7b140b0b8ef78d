import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Risk } from '@/engine/risk/risk';
import { formatCode } from '@/engine/text/prose';
import { Notice } from '@/ui/display/notice';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';

import { Prose } from '../code/prose';
import { SEVERITY_DISPLAY } from './severity-display';

interface RiskViewProps {
  risk: Risk;
  /** The source text that raised `risk`. */
  code: string;
}

export function RiskView({ risk: { severity, title, reason, saferWay }, code }: RiskViewProps): ReactElement {
  const { label, icon } = SEVERITY_DISPLAY[severity];
  return (
    <Notice tone={severity} icon={icon} title={`${label} · ${title}`}>
      <Prose variant="secondary" color={severity} numberOfLines={2}>
        {formatCode(code)}
      </Prose>
      <Prose>{reason}</Prose>
      {saferWay !== undefined && (
        <>
          <Text variant="label" color={severity} style={styles.saferWayLabel}>
            A safer way
          </Text>
          <Prose variant="secondary">{saferWay}</Prose>
        </>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  saferWayLabel: { marginTop: SPACING.sm },
});
