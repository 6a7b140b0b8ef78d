import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIT_ARCH_ASPECT_RATIO } from '@/ui/arch/arch-geometry';
import { LitArch } from '@/ui/arch/lit-arch';

/** The arch of a `ResultLayout`. It takes the height that the text leaves free. */
export function ResultArch(props: Omit<ComponentProps<typeof LitArch>, 'width'>): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View style={StyleSheet.absoluteFill}>
        {height > 0 && <LitArch width={height * LIT_ARCH_ASPECT_RATIO} {...props} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 96, maxHeight: 280 },
});
