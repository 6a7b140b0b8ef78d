import { pressButton, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { listResources } from '@/content/resources';

it('lists every resource', async () => {
  await renderApp('/resources');

  expect(screen.getAllByText('Copy name')).toHaveLength(listResources().length);
});

it('copies the name of an entry', async () => {
  const { services } = await renderApp('/resources');

  await pressButton(/ShellCheck/);

  expect(services.clipboard.writtenTexts).toEqual(['ShellCheck']);
});

it('confirms only the latest copy', async () => {
  await renderApp('/resources');
  await pressButton(/ShellCheck/);

  await pressButton(/tldr pages/);

  expect(screen.getByRole('button', { name: /Name copied/ })).toHaveTextContent(/tldr pages/);
});

it('reports a failed copy', async () => {
  const { services } = await renderApp('/resources');
  services.clipboard.writeText = () => Promise.reject(new Error('The clipboard is unavailable.'));

  await pressButton(/ShellCheck/);

  expect(screen.getByText('Not copied. Try again')).toBeOnTheScreen();
});
