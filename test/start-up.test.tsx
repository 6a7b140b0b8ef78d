import { renderApp } from './render-app';

it.each(['manual', 'lessons', 'snapshots'])('opens Home without evaluating content/%s', async (directory) => {
  await renderApp('/', { scenario: 'reviews-due' });

  const evaluatedPaths = Object.keys(require.cache);
  expect(evaluatedPaths).toContainEqual(expect.stringContaining('/content/chapters/'));
  expect(evaluatedPaths.filter((path) => path.includes(`/content/${directory}/`))).toEqual([]);
});
