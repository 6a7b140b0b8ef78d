import type { Span } from '../../syntax/span';
import type { Risk } from '../risk';

export const REFUSAL_ADVICE = 'Do not run it. No installer or fix needs this.';
export const RETYPE_ADVICE = 'Type the command yourself instead of pasting it.';
export const REMOVE_DRY_RUN_ADVICE = 'Put `echo` before `rm` first, to see what would be deleted.';

export function createRemoteShellRisk(span: Span, hostDescription = 'another computer'): Risk {
  return {
    severity: 'danger',
    title: 'Hands over your computer',
    reason: `Connects a shell to ${hostDescription}. Whoever is at the other end can run any command as you.`,
    saferWay: REFUSAL_ADVICE,
    span,
  };
}

/** `cause` is the subject of the reason's first sentence. */
export function createSkippedVerificationRisk(cause: string, span: Span): Risk {
  return {
    severity: 'caution',
    title: 'Skips a security check',
    reason: `${cause} turns off the check that a server or download is genuine. Someone on the network could pose as the real one.`,
    saferWay: 'Find out why the check fails instead. A wrong clock or a company network is a common cause.',
    span,
  };
}
