import { containsSpan, mergeSpans } from '../../../syntax/span';
import { formatCode } from '../../../text/prose';
import type { RiskContext } from '../../context/risk-context';
import type { Risk } from '../../risk';
import type { Finding } from '../../rule';
import type { TaintFlow, TaintSink } from '../../taint/taint';
import { findWrapper, getTargetUser, PRIVILEGE_COMMAND_NAMES } from '../../wrappers';

function describeInterpreter({ invocation }: TaintSink): string {
  return invocation && invocation.resolution !== 'dynamic' ? formatCode(invocation.nameWord.text) : 'the shell';
}

function describePrivileges({ invocation }: TaintSink): string {
  const privilegeCommand =
    invocation &&
    (PRIVILEGE_COMMAND_NAMES.has(invocation.commandName)
      ? invocation
      : findWrapper(invocation, PRIVILEGE_COMMAND_NAMES));
  if (!privilegeCommand) {
    return 'It can do anything that you can.';
  }
  const user = getTargetUser(privilegeCommand);
  return user
    ? `It can do anything that the user ${formatCode(user)} can.`
    : 'With these rights, it can do anything to the computer.';
}

function createDownloadRisk({ source, sink }: TaintFlow): Finding {
  if (source.savedPath !== undefined) {
    return {
      severity: 'caution',
      title: 'Runs a downloaded file',
      reason: `What comes from ${source.description} is saved in ${formatCode(source.savedPath)}, which is then run. ${describePrivileges(sink)}`,
      saferWay: 'Run the download by itself first. Go on only if you trust the site or have read the file.',
      span: sink.invocation?.span ?? sink.span,
    };
  }
  return {
    severity: 'danger',
    title: 'Runs code from the internet',
    reason: `Whatever comes from ${source.description} is run by ${describeInterpreter(sink)} before you can read it. ${describePrivileges(sink)}`,
    saferWay:
      'Check that the address is the project’s own. Better still, save the script to a file and read it before you run it.',
    span: mergeSpans(source.span, sink.span),
    // The entry of a program that runs a URL itself, as `deno run` does, may have the same warning.
    supersededInvocation:
      sink.invocation && containsSpan(sink.invocation.span, source.span) ? sink.invocation : undefined,
  };
}

function createDecodedRisk({ source, sink }: TaintFlow): Risk {
  return {
    severity: 'danger',
    title: 'Runs hidden code',
    reason: `${source.description} turns unreadable text into commands, which are then run. You cannot see what they do, and scams often work this way.`,
    saferWay: 'Do not run it unless its author can show you the commands as plain text.',
    span: mergeSpans(source.span, sink.span),
  };
}

/** Reports each source and each interpreter once. A download that is also decoded is reported as a download. */
export function checkUntrustedCode({ taintFlows }: RiskContext): Finding[] {
  const executionFlows = taintFlows.filter(({ sink }) => sink.kind === 'execution');
  const downloadFlows = executionFlows.filter(({ source }) => source.kind === 'download');
  const decodedFlows = executionFlows.filter(({ source }) => source.kind === 'decoded');
  const reportedOffsets = new Set<number>();
  const risks: Finding[] = [];
  for (const flow of [...downloadFlows, ...decodedFlows]) {
    const { source, sink } = flow;
    if (!reportedOffsets.has(source.span.start) && !reportedOffsets.has(sink.span.start)) {
      risks.push(source.kind === 'download' ? createDownloadRisk(flow) : createDecodedRisk(flow));
    }
    reportedOffsets.add(source.span.start).add(sink.span.start);
  }
  return risks;
}
