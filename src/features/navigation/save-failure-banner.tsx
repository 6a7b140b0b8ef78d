import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasSaveFailureAtom, retrySaveAtom } from '@/state/save-status';
import { TextButton } from '@/ui/controls/text-button';
import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { ContentColumn } from '@/ui/layout/screen';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

const TITLE = 'Your last change is not saved';
/** Keeps the banner below a screen's header, whose controls stay usable. */
const HEADER_HEIGHT = 60;

function Banner(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const retrySave = useSetAtom(retrySaveAtom);
  useAnnouncement(TITLE);

  return (
    <ContentColumn style={[styles.overlay, { top: top + HEADER_HEIGHT }]}>
      <View role="alert" style={styles.banner}>
        <View style={styles.texts}>
          <Text variant="secondaryStrong" color="danger">
            {TITLE}
          </Text>
          <Text variant="secondary">It is kept while the app stays open.</Text>
        </View>
        <TextButton label="Retry" color="danger" onPress={retrySave} />
      </View>
    </ContentColumn>
  );
}

export function SaveFailureBanner(): ReactElement | null {
  return useAtomValue(hasSaveFailureAtom) ? <Banner /> : null;
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerBackground,
  },
  texts: { flex: 1 },
}));
