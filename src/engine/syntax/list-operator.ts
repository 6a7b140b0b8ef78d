/** Returns true if `text` selects a whole list, as the `@` of `$@` and the `*` of `${name[*]}` do. */
export function isListOperator(text: string | undefined): text is '@' | '*' {
  return text === '@' || text === '*';
}
