import { getOptionValue, hasOption } from '../../../invocation/invocation';
import type { CommandRun } from '../support/define-command';
import { quoteText } from '../support/quoting';
import { DAY_MS } from '../time/calendar';
import { formatTime } from '../time/format-time';

interface TimeStyle {
  oldFormat: string;
  /** Used for the last six months. Defaults to `oldFormat`. */
  recentFormat?: string;
}

const SIX_MONTHS_MS = (365.2425 * DAY_MS) / 2;
const LOCALE_STYLE: TimeStyle = { oldFormat: '%b %e  %Y', recentFormat: '%b %e %H:%M' };
const TIME_STYLES = new Map<string, TimeStyle>([
  ['full-iso', { oldFormat: '%F %T.%N %z' }],
  ['long-iso', { oldFormat: '%F %R' }],
  ['iso', { oldFormat: '%F ', recentFormat: '%m-%d %R' }],
  ['locale', LOCALE_STYLE],
]);

function readTimeStyle({ invocation, diagnostics }: CommandRun): TimeStyle {
  const defaultName = hasOption(invocation, '--full-time') ? 'full-iso' : 'locale';
  const name = getOptionValue(invocation, '--time-style')?.replace(/^posix-/, '') ?? defaultName;
  if (name.startsWith('+')) {
    const [oldFormat = '', recentFormat] = name.slice(1).split('\n');
    return { oldFormat, recentFormat };
  }
  const [style, otherStyle] = [...TIME_STYLES].flatMap(([styleName, candidate]) =>
    styleName.startsWith(name) ? candidate : [],
  );
  if (!style || otherStyle) {
    const lines = [
      `${style ? 'ambiguous' : 'invalid'} argument ${quoteText(name)} for ${quoteText('time style')}`,
      'Valid arguments are:',
      ...[...TIME_STYLES.keys()].map((styleName) => `  - [posix-]${styleName}`),
      "  - +FORMAT (e.g., +%H:%M) for a 'date'-style format",
    ];
    diagnostics.reportUsageError(lines.join('\n'));
  }
  return style ?? LOCALE_STYLE;
}

/** Returns a function that formats an mtime. It caches its results, because many files share one mtime. */
export function readTimeFormat(run: CommandRun): (time: number) => string {
  const { oldFormat, recentFormat = oldFormat } = readTimeStyle(run);
  const currentTime = run.context.getCurrentTime();
  const textsByTime = new Map<number, string>();
  return (time) => {
    const isRecent = time <= currentTime && time > currentTime - SIX_MONTHS_MS;
    const text = textsByTime.get(time) ?? formatTime(isRecent ? recentFormat : oldFormat, time);
    textsByTime.set(time, text);
    return text;
  };
}
