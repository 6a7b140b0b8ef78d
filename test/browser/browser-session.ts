import axe from 'axe-core';

import { launchBrowser } from '../../scripts/browser/launch-browser';
import { openPhonePage } from '../../scripts/browser/open-page';

const LOCAL_URL_PATTERN = /^(http:\/\/localhost[:/]|data:|blob:)/;

let browser;
let problems = [];

beforeAll(async () => {
  browser = await launchBrowser();
});

// Every browser test fails on a console error, an uncaught exception or a request that leaves localhost.
afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  const recordedProblems = problems;
  problems = [];
  expect(recordedProblems).toEqual([]);
});

afterAll(() => browser.close());

/** Opens `path` of the preview at phone size, with empty storage. */
export async function openApp(path, options = {}) {
  const page = await openPhonePage(browser, { baseURL: process.env.PREVIEW_URL, ...options });
  page.on('console', (message) => message.type() === 'error' && problems.push(`console error: ${message.text()}`));
  page.on('pageerror', (error) => problems.push(`uncaught exception: ${error.message}`));
  page.on('request', (request) => LOCAL_URL_PATTERN.test(request.url()) || problems.push(`request: ${request.url()}`));
  await page.goto(path);
  return page;
}

export async function findSeriousAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
