import { tapButton } from '../browser/page-actions';
import { searchReference } from '../browser/reference-actions';
import type { ScreenFlow } from './screen-flow';

export const REFERENCE_FLOWS: ScreenFlow[] = [
  { name: 'reference', path: '/knowledge', scenario: 'first-day', run: (_page, capture) => capture('empty') },
  { name: 'reference', path: '/topic/grep', scenario: 'first-day', run: (_page, capture) => capture('locked-topic') },
  { name: 'reference', path: '/topic/pipes', scenario: 'finished', run: (_page, capture) => capture('syntax-topic') },
  {
    name: 'reference',
    path: '/knowledge',
    scenario: 'finished',
    async run(page, capture) {
      await capture('list');
      await searchReference(page, 'frobnicate');
      await capture('no-match');
      await searchReference(page, '--recursive');
      await capture('search');
      await searchReference(page, 'grep');
      await tapButton(page, /^grep:/);
      await capture('command-topic');
      await tapButton(page, /more flags$/);
      await page.getByText('-E', { exact: true }).first().scrollIntoViewIfNeeded();
      await capture('all-options');
      await page.getByText(/^Tap an example/).scrollIntoViewIfNeeded();
      await capture('examples');
    },
  },
];
