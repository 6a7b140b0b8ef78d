import { router } from 'expo-router';

export function returnToCourse(): void {
  router.dismissTo('/learn');
}
