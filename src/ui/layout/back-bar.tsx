import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../controls/touchable';
import { useCloseScreen } from '../controls/use-close-screen';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { SPACING } from '../theme/metrics';
import { ContentColumn } from './screen';

/** The top bar of a screen that is stacked above another. */
export function BackBar(): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <ContentColumn style={styles.bar}>
      <Touchable label="Back" onPress={closeScreen} style={styles.button}>
        <Icon icon={ChevronLeft} color="accentText" size={24} />
        <Text variant="bodyStrong" color="accentText">
          Back
        </Text>
      </Touchable>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.sm },
  button: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', marginLeft: -SPACING.sm },
});
