import { formatCount } from '@/engine/text/prose';
import type { WidgetSnapshot } from '@/engine/widget/widget-timeline';

/** The `name` of the widget in both widget plugins of app.json. */
export const WIDGET_NAME = 'TodayWidget';

/** Uses the `scheme` of app.json. */
const HOME_URL = 'commandlinetutor:///';

export interface WidgetLink {
  label: string;
  url: string;
}

export interface WidgetTask extends WidgetLink {
  icon: 'riddle' | 'practice' | 'done';
}

/** A snapshot with the wording and links that every layout shares. */
export interface WidgetContent extends WidgetSnapshot {
  streakUnit: string;
  streakLabel: string;
  tasks: WidgetTask[];
  /** The unfinished task with the highest priority, for a layout with one line or one tap target. */
  primaryLink: WidgetLink;
  homeUrl: string;
  spokenSummary: string;
}

export const EMPTY_WIDGET_LINK: WidgetLink = { label: 'Open the app', url: HOME_URL };

const RIDDLE_LABELS: Record<WidgetSnapshot['riddleStatus'], string> = {
  notPlayed: 'Riddle waiting',
  inProgress: 'Riddle started',
  solved: 'Riddle solved',
  gaveUp: 'Riddle played',
};

function createRiddleTask({ riddleStatus }: WidgetSnapshot): WidgetTask {
  const isFinished = riddleStatus === 'solved' || riddleStatus === 'gaveUp';
  return { icon: isFinished ? 'done' : 'riddle', label: RIDDLE_LABELS[riddleStatus], url: `${HOME_URL}riddle` };
}

function createPracticeTask({ dueCount }: WidgetSnapshot): WidgetTask {
  const url = `${HOME_URL}practice`;
  return dueCount === 0
    ? { icon: 'done', label: 'Nothing due', url }
    : { icon: 'practice', label: `${formatCount(dueCount, 'review')} due`, url };
}

export function createWidgetContent(snapshot: WidgetSnapshot): WidgetContent {
  const riddle = createRiddleTask(snapshot);
  const practice = createPracticeTask(snapshot);
  const streakLabel = snapshot.streak === 0 ? 'Start a streak' : `${snapshot.streak}-day streak`;
  return {
    ...snapshot,
    streakUnit: snapshot.streak === 1 ? 'day' : 'days',
    streakLabel,
    tasks: [riddle, practice],
    primaryLink: [practice, riddle].find((task) => task.icon !== 'done') ?? { label: practice.label, url: HOME_URL },
    homeUrl: HOME_URL,
    spokenSummary: `${streakLabel}. ${riddle.label}. ${practice.label}.`,
  };
}
