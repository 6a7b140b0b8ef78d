import { tapPageButton } from '../browser/onboarding-actions';
import { runPreviewControl } from '../browser/preview-actions';
import type { ScreenFlow } from './screen-flow';

export const ONBOARDING_FLOWS: ScreenFlow[] = [
  {
    name: 'onboarding',
    path: '/',
    scenario: 'new-user',
    async run(page, capture) {
      await capture('intro');
      await tapPageButton(page, 'Step inside');
      await capture('goal');
      await tapPageButton(page, 'Continue');
      await capture('reminder');
      await runPreviewControl(page, 'Toggle notification permission');
      await tapPageButton(page, 'Remind me at 19:00');
      await capture('permission-denied');
    },
  },
];
