import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

interface SelectionHighlightProps {
  isSelected: boolean;
  children: ReactNode;
}

/** Marks the row that explains the word which the user tapped. */
export function SelectionHighlight({ isSelected, children }: SelectionHighlightProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={isSelected ? 'selected-explanation' : undefined} style={[styles.row, isSelected && styles.selected]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { marginHorizontal: -SPACING.sm, paddingHorizontal: SPACING.sm, borderRadius: RADII.key },
  selected: { backgroundColor: colors.accentBackground },
}));
