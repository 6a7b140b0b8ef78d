import { Fragment, type ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { Text } from '@/ui/display/text';
import { createStylesHook } from '@/ui/theme/theme';
import { FONT_FAMILIES } from '@/ui/theme/typography';

import type { OutputLine } from './output-lines';
import { wrapLongListing } from './wrap-long-listing';

/** A text element gives no height to an empty last line. */
const BLANK_LINE_TEXT = ' ';

interface OutputTextProps {
  lines: readonly OutputLine[];
  columnCount: number;
}

export function OutputText({ lines, columnCount }: OutputTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="code" selectable textBreakStrategy="simple">
      {wrapLongListing(lines, columnCount).map((line, lineIndex) => (
        <Fragment key={lineIndex}>
          {lineIndex > 0 && '\n'}
          {line.length === 0 && BLANK_LINE_TEXT}
          {line.map(({ text, style }, segmentIndex) =>
            style ? (
              <NativeText key={segmentIndex} style={styles[style]}>
                {text}
              </NativeText>
            ) : (
              text
            ),
          )}
        </Fragment>
      ))}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  error: { color: colors.danger },
  directory: { color: colors.directory, fontFamily: FONT_FAMILIES.monoStrong },
  executable: { color: colors.success, fontFamily: FONT_FAMILIES.monoStrong },
  device: { color: colors.caution, fontFamily: FONT_FAMILIES.monoStrong },
  match: { color: colors.danger, fontFamily: FONT_FAMILIES.monoStrong },
  path: { color: colors.expansion },
  'line-number': { color: colors.string },
  separator: { color: colors.option },
}));
