import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { useSyntaxStyles } from '@/components/code/syntax-styles';
import { Text } from '@/ui/display/text';
import type { TextVariant } from '@/ui/theme/typography';

import type { CodeSegment } from './highlight-tokens';

export function SegmentedCode({
  segments,
  variant,
}: {
  segments: readonly CodeSegment[];
  variant: TextVariant;
}): ReactElement {
  const syntaxStyles = useSyntaxStyles();
  return (
    <Text variant={variant} style={styles.code}>
      {segments.map(({ text, role }, index) => (
        <NativeText key={index} style={syntaxStyles[role]}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { maxWidth: '100%' },
});
