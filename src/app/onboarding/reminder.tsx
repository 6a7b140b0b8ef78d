export { ReminderScreen as default } from '@/features/onboarding/reminder-screen';
