import { useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { ContentColumn } from './screen';
import { Text } from './text';
import { SPACING } from './theme/metrics';
import { Touchable } from './touchable';

export function BackButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Touchable label="Back" onPress={() => onPress()} style={styles.button}>
      <Icon icon={ChevronLeft} color="accentText" size={24} />
      <Text variant="bodyStrong" color="accentText">
        Back
      </Text>
    </Touchable>
  );
}

/** The top bar of a screen that is stacked above the tabs. */
export function BackBar(): ReactElement {
  const navigation = useNavigation();

  function closeScreen(): void {
    // The screen has lost focus by the second half of a double tap.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ContentColumn style={styles.bar}>
      <BackButton onPress={closeScreen} />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.sm },
  button: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', marginLeft: -SPACING.sm },
});
