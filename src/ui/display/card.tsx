import { Children, Fragment, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable, type TouchableProps } from '../controls/touchable';
import { RADII, SPACING } from '../theme/metrics';
import { createStylesHook, DarkThemeScope, useIsDarkTheme } from '../theme/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

/** A card that is one button. */
export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card whose children are rows with a divider between them. Each row supplies its own vertical padding. */
export function ListCard({ children, style, ...props }: ViewProps): ReactElement {
  return (
    <Card style={[useStyles().list, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListCardSegmentProps extends Pick<ViewProps, 'children'> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `ListCard` that is split across the items of a virtualized list. */
export function ListCardSegment({ isFirst, isLast, children }: ListCardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={[styles.list, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {!isFirst && <Divider />}
      {children}
    </Card>
  );
}

/** A card on the terminal's background. Its children get the dark colors. */
export function TerminalCard({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const isDarkTheme = useIsDarkTheme();
  return (
    <Card style={[styles.terminal, !isDarkTheme && styles.borderless, style]} {...props}>
      <DarkThemeScope>{children}</DarkThemeScope>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: { paddingVertical: SPACING.xs },
  openTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { paddingBottom: 0, borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  terminal: { backgroundColor: colors.terminalBackground },
  borderless: { borderColor: colors.terminalBackground },
  divider: { height: 1, backgroundColor: colors.border },
}));
