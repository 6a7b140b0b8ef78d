import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { Text as NativeText } from 'react-native';

import { highlightSource } from '@/engine/syntax/highlight';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { Text, type TextProps } from '@/ui/display/text';

import { useSyntaxStyles } from './syntax-styles';

interface HighlightedSpansProps {
  source: string;
}

/** The highlighted tokens of `source`, for use inside a text element. */
export function HighlightedSpans({ source }: HighlightedSpansProps): ReactNode {
  const syntaxStyles = useSyntaxStyles();
  const tokens = useMemo(() => highlightSource(source), [source]);
  return tokens.map(({ text, role, span }) =>
    role === 'plain' ? (
      text
    ) : (
      <NativeText key={span.start} style={syntaxStyles[role]}>
        {text}
      </NativeText>
    ),
  );
}

export const CommandText = memo(function CommandText({
  source,
  ...props
}: HighlightedSpansProps & Omit<TextProps, 'children'>): ReactElement {
  return (
    <Text variant="code" aria-label={getSpokenCode(source)} {...props}>
      <HighlightedSpans source={source} />
    </Text>
  );
});
