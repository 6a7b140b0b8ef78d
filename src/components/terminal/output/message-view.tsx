import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Prose } from '@/components/code/prose';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { RADII, SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

import type { MessageEntry } from '../transcript';

const MESSAGE_ICONS = {
  hint: { icon: Lightbulb, color: 'accentText' },
  note: { icon: Info, color: 'directory' },
} as const;

export function MessageView({ message: { kind, title, text } }: { message: MessageEntry }): ReactElement {
  const styles = useStyles();
  const { icon, color } = MESSAGE_ICONS[kind];
  return (
    <View role="note" style={styles.message}>
      <Icon icon={icon} color={color} size={18} />
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="secondaryStrong" color={color}>
            {title}
          </Text>
        )}
        <Prose variant="secondary">{text}</Prose>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  message: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.key,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: { flex: 1 },
}));
