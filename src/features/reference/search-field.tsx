import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CommandInput } from '@/components/code/command-input';
import { IconButton } from '@/ui/controls/icon-button';
import { Icon } from '@/ui/display/icon';
import { ContentColumn } from '@/ui/layout/screen';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';
import { FONT_FAMILIES } from '@/ui/theme/typography';

export function SearchField({ query, onChange }: { query: string; onChange(query: string): void }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <ContentColumn style={styles.container}>
      <View style={styles.field}>
        <Icon icon={Search} color="textMuted" />
        <CommandInput
          label="Search what you have learned"
          role="searchbox"
          placeholder={hasLargeText ? 'Search' : 'Name, flag or purpose'}
          returnKeyType="search"
          value={query}
          onChangeText={onChange}
          style={styles.input}
        />
        {query !== '' && <IconButton label="Clear search" icon={CircleX} onPress={() => onChange('')} />}
      </View>
    </ContentColumn>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingBottom: SPACING.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE + SPACING.xs, fontFamily: FONT_FAMILIES.sans },
}));
