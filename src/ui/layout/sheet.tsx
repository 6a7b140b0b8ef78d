import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSingleTapHandler } from '../controls/double-tap-blocker';
import { IconButton } from '../controls/icon-button';
import { Text } from '../display/text';
import { SlideIn } from '../motion/slide-in';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { ScreenModal } from './screen-modal';

interface SheetProps {
  title: string;
  /** Called by the close button, a tap outside the sheet and Android's back button. */
  onClose(): void;
  /** Fills the sheet, and must scroll by itself. */
  children: ReactNode;
}

/** A modal panel that rises from the bottom of the screen. It is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const handleScrimPress = useSingleTapHandler(onClose);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScreenModal label={title} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={handleScrimPress} style={styles.scrim} />
      <SlideIn offsetY={SPACING.xxl} style={[styles.panel, { marginTop: top + MIN_TOUCH_SIZE, paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </View>
        {children}
      </SlideIn>
    </ScreenModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  panel: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
    paddingLeft: SCREEN_MARGIN,
  },
}));
