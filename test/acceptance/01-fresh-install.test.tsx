import { screen } from '@testing-library/react-native';

import { finishOnboarding } from '../drivers/onboarding-driver';
import { pressTab, renderApp } from '../render-app';

describe('acceptance check 1: fresh install', () => {
  beforeEach(async () => {
    await renderApp('/', { scenario: 'new-user' });
    await finishOnboarding(3);
  });

  it('shows a streak of 0 on Home', () => {
    expect(screen.getByLabelText('Streak: 0 days')).toHaveTextContent('0');
  });

  it('shows a goal of 0/3 on Home', () => {
    expect(screen.getByText('0/3')).toBeOnTheScreen();
  });

  it('offers lesson 1 on Home', () => {
    expect(screen.getByText('Chapter 1 · Lesson 1')).toBeOnTheScreen();
  });

  it('has lesson 1 open', async () => {
    await pressTab('Learn');

    expect(screen.getByRole('button', { name: 'You Are Here, pwd, up next' })).toBeEnabled();
  });

  it('has the other lessons of chapter 1 locked', async () => {
    await pressTab('Learn');

    expect(screen.getAllByRole('button', { name: /, locked$/, disabled: true })).toHaveLength(7);
  });

  it('has the other chapters locked', async () => {
    await pressTab('Learn');

    expect(screen.getAllByRole('button', { name: /^Chapter .*, locked$/ })).toHaveLength(6);
  });
});
