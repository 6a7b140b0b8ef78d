import type { ReactElement } from 'react';

import type { SyntaxRole } from '@/engine/syntax/highlight';
import { revealHiddenCharacters } from '@/engine/text/hidden-characters';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { Text } from '@/ui/display/text';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import { useSyntaxStyles } from './syntax-styles';

interface CodeChipProps {
  code: string;
  syntaxRole: SyntaxRole;
  maxLineCount?: number;
}

export function CodeChip({ code, syntaxRole, maxLineCount }: CodeChipProps): ReactElement {
  const styles = useStyles();
  const syntaxStyles = useSyntaxStyles();
  const visibleCode = revealHiddenCharacters(code) || '""';
  return (
    <Text
      variant="codeStrong"
      numberOfLines={maxLineCount}
      aria-label={getSpokenCode(visibleCode)}
      style={[styles.chip, syntaxStyles[syntaxRole]]}
    >
      {visibleCode}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.chip,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
