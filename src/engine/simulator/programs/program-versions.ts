const VERSION_LINES = new Map([
  ['egrep', 'grep (GNU grep) 3.8'],
  ['fgrep', 'grep (GNU grep) 3.8'],
  ['find', 'find (GNU findutils) 4.9.0'],
  ['grep', 'grep (GNU grep) 3.8'],
  ['less', 'less 590 (GNU regular expressions)'],
  ['man', 'man 2.11.2'],
  ['xargs', 'xargs (GNU findutils) 4.9.0'],
]);

/** Returns the first line that `programName --version` prints on Debian 12. */
export function getVersionLine(programName: string): string {
  return VERSION_LINES.get(programName) ?? `${programName} (GNU coreutils) 9.1`;
}
