import { getOptionValue, hasOption } from '../../../invocation/invocation';
import { type CommandRun, defineCommand } from '../support/define-command';
import { readKeyword } from '../support/option-values';
import { quoteLabel, quoteText } from '../support/quoting';
import { formatTime } from '../time/format-time';
import { parseDate } from '../time/parse-date';

const UTC_ZONE_PATTERN = /^(?:(?:Etc\/)?(?:UTC|GMT)0?)?$/;
const DEFAULT_FORMAT = '%a %b %e %T %Z %Y';
const EMAIL_FORMAT = '%a, %d %b %Y %T %z';
const ISO_KEYWORDS = [['hours'], ['minutes'], ['date'], ['seconds'], ['ns']] as const;
const ISO_FORMATS = { date: '%F', hours: '%FT%H%:z', minutes: '%FT%R%:z', seconds: '%FT%T%:z', ns: '%FT%T,%N%:z' };
const RFC_3339_KEYWORDS = [['date'], ['seconds'], ['ns']] as const;
const RFC_3339_FORMATS = { date: '%F', seconds: '%F %T%:z', ns: '%F %T.%N%:z' };

function readOptionFormat(run: CommandRun): string | undefined {
  const isoPrecision = readKeyword({ name: '--iso-8601', keywords: ISO_KEYWORDS, impliedKeyword: 'date' }, run);
  if (isoPrecision) {
    return ISO_FORMATS[isoPrecision];
  }
  const rfcPrecision = readKeyword({ name: '--rfc-3339', keywords: RFC_3339_KEYWORDS }, run);
  if (rfcPrecision) {
    return RFC_3339_FORMATS[rfcPrecision];
  }
  return hasOption(run.invocation, '--rfc-email') ? EMAIL_FORMAT : undefined;
}

/** Returns undefined after reporting an error. */
function readTime({ invocation, context, diagnostics }: CommandRun): number | undefined {
  const referencePath = getOptionValue(invocation, '--reference');
  if (referencePath !== undefined) {
    const inode = context.filesystem.getInode(referencePath);
    if (!inode.ok) {
      diagnostics.reportErrno(quoteLabel(referencePath), inode.errno);
    }
    return inode.ok ? inode.value.mtime : undefined;
  }
  const dateText = getOptionValue(invocation, '--date') ?? 'now';
  const time = parseDate(dateText, context.getCurrentTime());
  if (time === undefined) {
    diagnostics.reportError(`invalid date ${quoteText(dateText)}`);
  }
  return time;
}

function runDate(run: CommandRun): number {
  const { invocation, context, diagnostics } = run;
  const [operand, extraOperand] = invocation.operands;
  const optionFormat = readOptionFormat(run);
  if (extraOperand !== undefined) {
    return diagnostics.reportUsageError(`extra operand ${quoteText(extraOperand)}`);
  }
  // An operand without a plus sign is a time to set the clock to.
  if (operand !== undefined && !operand.startsWith('+')) {
    return /^\d{8}/.test(operand)
      ? diagnostics.reportErrno('cannot set date', 'EPERM')
      : diagnostics.reportError(`invalid date ${quoteText(operand)}`);
  }
  if (operand !== undefined && optionFormat !== undefined) {
    return diagnostics.reportError('multiple output formats specified');
  }
  const timeZone = context.environment.get('TZ') ?? '';
  if (!UTC_ZONE_PATTERN.test(timeZone) && !hasOption(invocation, '-u')) {
    return context.reportNotSimulated(`TZ=${timeZone} date`);
  }
  const time = diagnostics.hasFailed() ? undefined : readTime(run);
  if (time !== undefined) {
    context.stdout.write(`${formatTime(operand?.slice(1) ?? optionFormat ?? DEFAULT_FORMAT, time)}\n`);
  }
  return diagnostics.exitCode;
}

export const DATE_COMMAND = defineCommand(runDate, { simulatedOptions: ['-d', '-r', '-u', '-I', '-R', '--rfc-3339'] });
