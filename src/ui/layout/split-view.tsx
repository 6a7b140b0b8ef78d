import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { useHasTwoPanes } from './use-has-two-panes';

interface SplitViewProps {
  /** The trailing pane, which is displayed if `useHasTwoPanes` is true. */
  detail: ReactNode;
  /** The width of `detail`, relative to that of `children`. */
  detailWidthRatio?: number;
  /** Displays `detail` below `children` at any width. It stays mounted when this changes. */
  isStacked?: boolean;
  children: ReactNode;
}

export function SplitView({
  detail,
  detailWidthRatio = 1.2,
  isStacked = false,
  children,
}: SplitViewProps): ReactElement {
  const styles = useStyles();
  const hasTwoPanes = useHasTwoPanes();
  if (isStacked) {
    return (
      <View style={styles.fill}>
        <View>{children}</View>
        <View style={styles.fill}>{detail}</View>
      </View>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={styles.fill}>{children}</View>
      {hasTwoPanes && <View style={[styles.detailPane, { flex: detailWidthRatio }]}>{detail}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  detailPane: {
    minWidth: 280,
    paddingTop: SPACING.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
