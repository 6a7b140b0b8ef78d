import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { parseProse } from '@/engine/text/prose';
import { getSpokenProse } from '@/engine/text/spoken-code';
import { Text, type TextProps } from '@/ui/display/text';
import { FONT_FAMILIES } from '@/ui/theme/typography';

interface ProseProps extends TextProps {
  children: string;
}

/** Text in which everything between backticks is set as code. */
export const Prose = memo(function Prose({ children, ...props }: ProseProps): ReactElement {
  const segments = parseProse(children);
  const hasCode = segments.some(({ isCode }) => isCode);
  return (
    <Text aria-label={hasCode ? getSpokenProse(children) : undefined} {...props}>
      {segments.map(({ text, isCode }, index) =>
        isCode ? (
          <NativeText key={index} style={styles.code}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
});

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.monoStrong },
});
