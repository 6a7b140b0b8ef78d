import { getBaseName } from '../../../filesystem/path';
import { joinUnquotedTexts } from '../../../syntax/word-value';
import { formatCode } from '../../../text/prose';
import { type FileWrite, listWrittenTexts } from '../../context/file-writes';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';
import { createSkippedVerificationRisk } from '../shared-risks';

/** Maps the name of a configuration file, without a leading dot, to the line that disables verification. */
const INSECURE_LINE_PATTERNS = new Map([
  ['curlrc', /^(?:(?:--)?insecure|-k)$/],
  ['wgetrc', /^check[_-]?certificate ?= ?off/i],
  ['npmrc', /^strict-ssl ?= ?false/],
  ['yarnrc', /^strict-ssl false/],
  ['gitconfig', /^sslVerify ?= ?false/i],
  ['config', /^(?:StrictHostKeyChecking[ =]+(?:no|off)|sslVerify ?= ?false)/i],
  ['pip.conf', /^trusted-host\b/],
  ['condarc', /^ssl_verify: (?:false|no)/i],
  ['gemrc', /^:ssl_verify_mode: 0/],
]);

function disablesVerification(fileWrite: FileWrite, { pipeSources }: RiskContext): boolean {
  const pattern = INSECURE_LINE_PATTERNS.get(getBaseName(fileWrite.path).replace(/^\./, ''));
  if (!pattern) {
    return false;
  }
  const lines = listWrittenTexts(fileWrite, pipeSources).flatMap((words) => joinUnquotedTexts(words).split(/\n|\\t/));
  return lines.some((line) => pattern.test(line.trim()));
}

/** Reports a line written to a tool's configuration file that disables certificate or host key verification. */
export function checkInsecureSetting(context: RiskContext): Risk[] {
  return context.fileWrites
    .filter((fileWrite) => disablesVerification(fileWrite, context))
    .map(({ path, span }) => createSkippedVerificationRisk(`From now on, this setting in ${formatCode(path)}`, span));
}
