import { findSeriousAccessibilityViolations, openApp } from './browser-session';

const TALL_VIEWPORT = { width: 390, height: 4400 };

describe.each(['light', 'dark'])('in the %s theme', (colorScheme) => {
  it.each([
    '/onboarding/goal?scenario=new-user',
    '/onboarding/reminder?scenario=new-user',
    '/?scenario=mid-course',
    '/learn?scenario=mid-course',
    '/knowledge?scenario=finished',
    '/topic/rm?scenario=mid-course',
    '/resources?scenario=first-day',
    '/settings?scenario=first-day',
  ])('%s has no serious accessibility violation', async (path) => {
    const page = await openApp(path, { colorScheme, viewport: TALL_VIEWPORT, reducedMotion: 'reduce' });

    await page.getByRole('heading').first().waitFor();

    expect(await findSeriousAccessibilityViolations(page)).toEqual([]);
  });
});
