import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';

import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';
import { FONT_FAMILIES } from '@/ui/theme/typography';

import { joinOutputLines, type OutputLine } from './output-lines';
import { wrapLongListing } from './wrap-long-listing';

interface OutputTextProps {
  lines: readonly OutputLine[];
  columnCount: number;
}

function JoinedLines({ lines }: Pick<OutputTextProps, 'lines'>): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="code" selectable textBreakStrategy="simple">
      {joinOutputLines(lines).map(({ text, style }, index) =>
        style ? (
          <NativeText key={index} style={styles[style]}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function OutputText({ lines, columnCount }: OutputTextProps): ReactElement {
  const styles = useStyles();
  const wrappedLines = wrapLongListing(lines, columnCount);
  if (wrappedLines === lines) {
    return <JoinedLines lines={lines} />;
  }
  // The gap shows which two rows belong to one entry.
  return (
    <View style={styles.wrappedListing}>
      {wrappedLines.map((line, index) => (
        <JoinedLines key={index} lines={[line]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  wrappedListing: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  error: { color: colors.danger },
  directory: { color: colors.directory, fontFamily: FONT_FAMILIES.monoStrong },
  executable: { color: colors.success, fontFamily: FONT_FAMILIES.monoStrong },
  device: { color: colors.caution, fontFamily: FONT_FAMILIES.monoStrong },
  match: { color: colors.danger, fontFamily: FONT_FAMILIES.monoStrong },
  path: { color: colors.expansion },
  'line-number': { color: colors.string },
  separator: { color: colors.option },
}));
