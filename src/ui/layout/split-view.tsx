import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { useHasTwoPanes } from './use-has-two-panes';

interface SplitViewProps {
  /** The trailing pane, which is omitted unless `useHasTwoPanes` is true. */
  detail: ReactNode;
  /** The width of `detail`, relative to that of `children`. */
  detailWidthRatio?: number;
  children: ReactNode;
}

export function SplitView({ detail, detailWidthRatio = 1.2, children }: SplitViewProps): ReactElement {
  const styles = useStyles();
  const hasTwoPanes = useHasTwoPanes();
  return (
    <View style={styles.panes}>
      <View style={styles.mainPane}>{children}</View>
      {hasTwoPanes && <View style={[styles.detailPane, { flex: detailWidthRatio }]}>{detail}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  mainPane: { flex: 1 },
  detailPane: {
    minWidth: 280,
    paddingTop: SPACING.lg,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
