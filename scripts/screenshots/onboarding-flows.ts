import { tapButton } from '../browser/page-actions';
import { runPreviewControl } from '../browser/preview-actions';
import type { ScreenFlow } from './screen-flow';

export const ONBOARDING_FLOWS: ScreenFlow[] = [
  {
    name: 'onboarding',
    path: '/',
    scenario: 'new-user',
    async run(page, capture) {
      await capture('intro');
      await tapButton(page, 'Step inside');
      await capture('goal');
      await tapButton(page, 'Continue');
      await capture('reminder');
      await runPreviewControl(page, 'Toggle notification permission');
      await tapButton(page, 'Remind me at 19:00');
      await capture('permission-denied');
    },
  },
];
