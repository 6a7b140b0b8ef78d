import { openTab } from '@/ui/controls/open-tab';

export function returnToCourse(): void {
  openTab('/learn');
}
