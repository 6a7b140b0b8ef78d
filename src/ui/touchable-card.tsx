import type { ReactElement } from 'react';

import { RADII, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/theme';
import { Touchable, type TouchableProps } from './touchable';

/** A card that is one button. */
export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStylesHook(({ border, surface }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: surface,
  },
}));
