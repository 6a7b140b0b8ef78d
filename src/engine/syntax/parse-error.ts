/** `position` is the zero-based offset of the token that the error is about. */
export type ParseError = { position: number } & (
  | /** `opening` (a quote, bracket or keyword) has no matching `expected`. Interactive bash would wait for more. */
    { kind: 'unclosed'; opening: string; expected: string }
    /** The source ends after `operator`. Interactive bash would wait for more. */
  | { kind: 'trailing-operator'; operator: string }
  /** `token` is the one that bash names in "syntax error near unexpected token", such as `)` or `newline`. */
  | { kind: 'unexpected-token'; token: string }
  | { kind: 'nesting-limit' }
);
