import type { RiskContext } from '../../context/risk-context';
import { PRIVATE_KEY_DESCRIPTION } from '../../paths/secret-path';
import type { Risk } from '../../risk';
import type { TaintFlow } from '../../taint/taint';

/** These need an account at the destination, and are the usual way to put a secret on one's own server. */
const DEPLOYMENT_COMMAND_NAMES = new Set(['ssh', 'scp', 'rsync']);

function checkFlow({ source, sink }: TaintFlow): Risk[] {
  if (sink.kind === 'network') {
    return [
      {
        severity: DEPLOYMENT_COMMAND_NAMES.has(sink.invocation?.commandName ?? '') ? 'caution' : 'danger',
        title: 'Sends your secrets away',
        reason: `Sends ${source.description} to ${sink.recipient}. Whoever receives that may be able to get into your accounts.`,
        saferWay: 'Run it only if the other computer is your own. Real support staff never ask for this.',
        span: source.span,
      },
    ];
  }
  if (sink.kind === 'clipboard' && source.description.startsWith(PRIVATE_KEY_DESCRIPTION)) {
    return [
      {
        severity: 'caution',
        title: 'Copies a private key',
        reason: `Puts ${source.description} on the clipboard. Anyone you paste it to can sign in as you.`,
        saferWay: 'A site that asks for your SSH key needs the public one, whose name ends in `.pub`.',
        span: source.span,
      },
    ];
  }
  return [];
}

export function checkSecretDisclosure({ taintFlows }: RiskContext): Risk[] {
  return taintFlows.filter(({ source }) => source.kind === 'secret').flatMap(checkFlow);
}
