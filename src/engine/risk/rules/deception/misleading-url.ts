import { getArgumentSpan } from '../../../invocation/invocation-spans';
import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { formatCode } from '../../../text/prose';
import { isUrl, parseAddress } from '../../paths/network-address';
import type { Risk } from '../../risk';

/** Matches a user name that reads as a site. `jane.doe` and an email address do not. */
const SITE_NAME_PATTERN = /^(?!.*(?:@|%40))[^:]*\.(?:com|org|net|io|dev|sh|app|co|gov|edu|rs|ai)(?![a-z])/i;
const PUNYCODE_LABEL_PATTERN = /(?:^|\.)xn--/i;
const NUMERIC_HOST_PATTERN = /^(?:\d{8,10}|0x[\da-f]{8})$/i;

function describeDeception(url: string): string | undefined {
  const { userInfo, host } = parseAddress(url);
  if (SITE_NAME_PATTERN.test(userInfo)) {
    return `This address leads to ${formatCode(host)}, not ${formatCode(userInfo)}. Everything before the \`@\` is only a user name.`;
  }
  if (PUNYCODE_LABEL_PATTERN.test(host)) {
    return `${formatCode(host)} is the coded form of a name with special letters, which can be made to look like a well-known site.`;
  }
  return NUMERIC_HOST_PATTERN.test(host)
    ? `${formatCode(host)} is a computer’s address written as one number, which hides where it leads.`
    : undefined;
}

export function checkMisleadingUrl(invocation: LocatedInvocation): Risk[] {
  const risks: Risk[] = [];
  invocation.args.forEach((argument, index) => {
    const reason = isUrl(argument) ? describeDeception(argument) : undefined;
    if (reason !== undefined) {
      const saferWay = 'Get the command from the project’s own site instead.';
      risks.push({
        severity: 'caution',
        title: 'Misleading address',
        reason,
        saferWay,
        span: getArgumentSpan(invocation, index),
      });
    }
  });
  return risks;
}
