import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, useState } from 'react';
import { Text as NativeText } from 'react-native';

import type { SourceToken } from '@/engine/explainer/explanation';
import type { Span } from '@/engine/syntax/span';
import { revealHiddenCharacters } from '@/engine/text/hidden-characters';
import { getSpokenCode } from '@/engine/text/spoken-code';
import { TextButton } from '@/ui/controls/text-button';
import { TerminalCard } from '@/ui/display/card';
import { Text } from '@/ui/display/text';
import { SPACING } from '@/ui/theme/metrics';
import { createStylesHook } from '@/ui/theme/theme';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import { useSyntaxStyles } from '../code/syntax-styles';

const PREVIEW_LINE_COUNT = 8;
const PREVIEW_CHARACTER_COUNT = 320;
/** A shorter remainder would take no more room than the button that reveals it. */
const MIN_COLLAPSED_CHARACTER_COUNT = 80;

interface SourceTokensProps {
  tokens: SourceToken[];
  onPressToken(span: Span): void;
}

interface SourceViewProps extends SourceTokensProps {
  source: string;
  /** Shown below the source unless it is collapsed. */
  tip: string | undefined;
}

function getPreviewLength(source: string): number {
  const linesLength = source.split('\n', PREVIEW_LINE_COUNT).join('\n').length;
  const previewLength = Math.min(linesLength, PREVIEW_CHARACTER_COUNT);
  return source.length - previewLength < MIN_COLLAPSED_CHARACTER_COUNT ? source.length : previewLength;
}

function isPlainWhitespace({ text, role, severity, isErrorPosition }: SourceToken): boolean {
  return role === 'plain' && !severity && !isErrorPosition && /^[ \n]+$/.test(text);
}

function SourceTokens({ tokens, onPressToken }: SourceTokensProps): ReactElement {
  const styles = useStyles();
  const syntaxStyles = useSyntaxStyles();
  const texts = tokens.map(({ text }) => revealHiddenCharacters(text));
  const isMultiline = texts.some((text) => text.includes('\n'));
  return (
    <Text variant={isMultiline ? 'code' : 'codeLarge'} aria-label={getSpokenCode(texts.join(''))} style={styles.source}>
      {tokens.map((token, index) =>
        isPlainWhitespace(token) ? (
          token.text
        ) : (
          <NativeText
            key={token.span.start}
            role="none"
            onPress={() => onPressToken(token.span)}
            style={[
              syntaxStyles[token.role],
              token.severity && styles[token.severity],
              token.isErrorPosition && styles.errorPosition,
            ]}
          >
            {texts[index]}
          </NativeText>
        ),
      )}
    </Text>
  );
}

/** The highlighted source with its risky parts underlined. A long source starts collapsed. */
export const SourceView = memo(function SourceView({
  source,
  tokens,
  tip,
  onPressToken,
}: SourceViewProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const contentLength = tokens.findLast(({ text }) => /[^ \n]/.test(text))?.span.end ?? 0;
  const visibleLength = Math.min(contentLength, isExpanded ? Infinity : getPreviewLength(source));
  const visibleTokens = tokens.filter(({ span }) => span.start < visibleLength);
  const isCollapsed = (visibleTokens.at(-1)?.span.end ?? 0) < contentLength;
  return (
    <TerminalCard style={isCollapsed && styles.collapsedCard}>
      <SourceTokens tokens={visibleTokens} onPressToken={onPressToken} />
      {isCollapsed && <TextButton label="Show the rest" icon={ChevronDown} onPress={() => setIsExpanded(true)} />}
      {!isCollapsed && tip !== undefined && (
        <Text aria-hidden variant="caption" color="prompt" style={styles.tip}>
          {tip}
        </Text>
      )}
    </TerminalCard>
  );
});

const useStyles = createStylesHook((colors) => ({
  collapsedCard: { paddingBottom: SPACING.xs },
  tip: { marginTop: SPACING.sm },
  source: { writingDirection: 'ltr', lineHeight: TEXT_VARIANTS.codeLarge.lineHeight },
  danger: {
    textDecorationLine: 'underline',
    textDecorationColor: colors.danger,
    backgroundColor: colors.dangerBackground,
  },
  caution: {
    textDecorationLine: 'underline',
    textDecorationColor: colors.caution,
    backgroundColor: colors.cautionBackground,
  },
  errorPosition: { color: colors.terminalBackground, backgroundColor: colors.danger },
}));
