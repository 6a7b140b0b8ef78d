import { useAtomValue, useSetAtom } from 'jotai';
import SaveOff from 'lucide-react-native/icons/save-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasSaveFailureAtom, retrySaveAtom } from '@/state/save-status';
import { TextButton } from '@/ui/controls/text-button';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/display/icon';
import { Text } from '@/ui/display/text';
import { useAnnouncement } from '@/ui/feedback/use-announcement';
import { ContentColumn } from '@/ui/layout/screen';
import { useHasLargeText } from '@/ui/layout/use-has-large-text';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';

const TITLE = 'Your last change is not saved';
/** Keeps the banner below a screen's header, whose controls stay usable. */
const HEADER_HEIGHT = 60;

function Banner(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const retrySave = useSetAtom(retrySaveAtom);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const position = { position: 'absolute', top: top + HEADER_HEIGHT } as const;
  useAnnouncement(TITLE);

  if (isCollapsed) {
    return (
      <Touchable
        label={TITLE}
        onPress={() => setIsCollapsed(false)}
        style={[position, styles.banner, styles.collapsed]}
      >
        <Icon icon={SaveOff} color="danger" />
      </Touchable>
    );
  }
  return (
    <ContentColumn style={position}>
      <View role="alert" style={[styles.banner, hasLargeText && styles.stackedBanner]}>
        <View style={hasLargeText ? styles.stackedTexts : styles.texts}>
          <Text variant="secondaryStrong" color="danger">
            {TITLE}
          </Text>
          <Text variant="secondary">It is kept while the app stays open.</Text>
        </View>
        <TextButton label="Retry" color="danger" onPress={retrySave} />
        <TextButton label="Hide" color="text" onPress={() => setIsCollapsed(true)} />
      </View>
    </ContentColumn>
  );
}

export function SaveFailureBanner(): ReactElement | null {
  return useAtomValue(hasSaveFailureAtom) ? <Banner /> : null;
}

const useStyles = createStylesHook((colors) => ({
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
  collapsed: { right: 0, paddingHorizontal: SPACING.md, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  texts: { flex: 1 },
  stackedBanner: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  stackedTexts: { width: '100%' },
}));
