/** `opening` (a quote, bracket or keyword) has no matching `expected`. Interactive bash would wait for more input. */
interface UnclosedError {
  kind: 'unclosed';
  opening: string;
  expected: string;
}

/** The source ends after `operator`. Interactive bash would wait for more input. */
interface TrailingOperatorError {
  kind: 'trailing-operator';
  operator: string;
}

/** `token` is the one that bash names in "syntax error near unexpected token", such as `)` or `newline`. */
interface UnexpectedTokenError {
  kind: 'unexpected-token';
  token: string;
}

interface NestingLimitError {
  kind: 'nesting-limit';
}

/** `position` is the zero-based offset of the token that the error is about. */
export type ParseError = (UnclosedError | TrailingOperatorError | UnexpectedTokenError | NestingLimitError) & {
  position: number;
};
