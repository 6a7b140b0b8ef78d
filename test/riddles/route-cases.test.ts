import { getRiddle } from '@/content/riddles';

import { playRoute } from '../../scripts/content/riddles/play-route';
import casesByRiddleId from './route-cases.json';

function listCases(routeKind) {
  return Object.entries(casesByRiddleId).flatMap(([id, cases]) => cases[routeKind].map((route) => [id, route]));
}

function isSolvedBy(riddleId, route) {
  return playRoute(getRiddle(riddleId), route).some(({ verdict }) => verdict.isSolved);
}

it.each(listCases('acceptedRoutes'))('%s accepts %j', (riddleId, route) => {
  expect(isSolvedBy(riddleId, route)).toBe(true);
});

it.each(listCases('rejectedRoutes'))('%s rejects %j', (riddleId, route) => {
  expect(isSolvedBy(riddleId, route)).toBe(false);
});
