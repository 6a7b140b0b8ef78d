export { OnboardingLayout as default } from '@/features/onboarding/onboarding-layout';

export const unstable_settings = { anchor: 'index' };
