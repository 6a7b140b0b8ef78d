import type { LocatedInvocation } from '../../../invocation/script-analysis';
import { listInputTexts } from '../../../invocation/standard-input';
import { getUnquotedText } from '../../../syntax/word-value';
import { formatCode } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';
import {
  DECODING_CODE_PATTERN,
  DOWNLOADING_CODE_PATTERN,
  getInlineCode,
  isInterpreter,
  runsStandardInput,
} from '../../taint/interpreters';
import { createRemoteShellRisk } from '../shared-risks';

/** A call without arguments, such as `platform.system()` or `model.eval()`, runs no code. */
const EVALUATION_PATTERN =
  /(?<!\.)\bexec\b|\b(?:eval|system|popen|execSync|subprocess|child_process|iex|invoke-expression|do shell script)\b(?!\(\))|\| ?(?:ba|z)?sh\b/i;
const SOCKET_PATTERN = /socket|fsockopen|TCPClient|["'](?:node:)?net["']/i;
const SHELL_SPAWN_PATTERN = /\/bin\/(?:ba|z|da)?sh\b|["'](?:ba|z)?sh(?: -i)?["' ]|\b(?:dup2|pty\.spawn|popen|iex)\b/i;

interface CodeSignature extends Pick<Risk, 'severity' | 'title'> {
  /** Every pattern must match the code. */
  patterns: RegExp[];
  /** Continues the sentence "The code given to `python`…". */
  reasonSuffix: string;
}

/** The first signature that matches is reported. */
const CODE_SIGNATURES: CodeSignature[] = [
  {
    patterns: [DOWNLOADING_CODE_PATTERN, EVALUATION_PATTERN],
    severity: 'danger',
    title: 'Runs code from the internet',
    reasonSuffix:
      'appears to download more code and run it before you can read it. That code can do anything that you can.',
  },
  {
    patterns: [DECODING_CODE_PATTERN, EVALUATION_PATTERN],
    severity: 'danger',
    title: 'Runs hidden code',
    reasonSuffix: 'appears to turn unreadable text into commands and run them. Scams often work this way.',
  },
  {
    patterns: [/\b(?:rmtree|rm_rf?|remove_tree|remove_dir)\b|\brm(?:dir)?(?:Sync)?\(.{0,200}recursive/],
    severity: 'danger',
    title: 'Deletes whole folders',
    reasonSuffix: 'deletes a folder and everything inside it. There is no undo.',
  },
  {
    patterns: [/\brm["', ]{1,4}-f?[rR]/, EVALUATION_PATTERN],
    severity: 'danger',
    title: 'Deletes whole folders',
    reasonSuffix: 'runs `rm -r`, which deletes a folder and everything inside it. There is no undo.',
  },
  {
    patterns: [/\bfork(?:\(\))? (?:while|for)\b|\b(?:while ?\(?(?:true|1)\)?|loop)[\s:{]{1,9}(?:os\.)?fork\b/i],
    severity: 'danger',
    title: 'Freezes the computer',
    reasonSuffix: 'starts copies of itself without end, until the computer stops responding.',
  },
  {
    patterns: [/with administrator privileges/i],
    severity: 'danger',
    title: 'Administrator rights',
    reasonSuffix: 'runs a command as the administrator, who can read, change or delete any file on the computer.',
  },
  {
    patterns: [/display dialog/i, /hidden answer/i],
    severity: 'danger',
    title: 'Asks for your password',
    reasonSuffix: 'shows a password box that looks official, but what you type goes to this script.',
  },
];

function getProgramText(invocation: LocatedInvocation, { pipeSources }: RiskContext): string {
  const inlineCode = getInlineCode(invocation);
  if (inlineCode === '' && invocation.entry && isInterpreter(invocation) && runsStandardInput(invocation)) {
    return listInputTexts(invocation.node, pipeSources).flat().map(getUnquotedText).join(' ');
  }
  return inlineCode;
}

/** Code in other languages is not parsed, so only well-known signatures are recognised. */
export function checkInlineCode(invocation: LocatedInvocation, context: RiskContext): Risk[] {
  const code = getProgramText(invocation, context);
  if (code === '') {
    return [];
  }
  const { nameWord, span } = invocation;
  if (SOCKET_PATTERN.test(code) && SHELL_SPAWN_PATTERN.test(code)) {
    return [createRemoteShellRisk(span)];
  }
  const signature = CODE_SIGNATURES.find(({ patterns }) => patterns.every((pattern) => pattern.test(code)));
  if (!signature) {
    return [];
  }
  const { severity, title, reasonSuffix } = signature;
  return [{ severity, title, reason: `The code given to ${formatCode(nameWord.text)} ${reasonSuffix}`, span }];
}
