import * as v from 'valibot';

import { manual } from '@/content/manual';
import { FsNodeSchema } from '@/engine/schema/fs-node';
import { createShell } from '@/engine/simulator/shell';
import type { Shell, ShellOptions } from '@/engine/simulator/shell-types';

import fixture from './fixture.json';

/** The modification time of every node of the fixture. */
export const FIXTURE_MTIME = '2021-03-14T09:30:00Z';
export const FIXTURE_TREE = v.parse(FsNodeSchema, { ...fixture, mtime: FIXTURE_MTIME });
export const FIXTURE_USER_NAME = 'learner';
const TEST_TIME = Date.parse('2026-03-21T10:00:00Z');

/** Creates a shell in the environment in which the conformance cases were recorded. */
export function createTestShell(overrides: Partial<ShellOptions> = {}): Shell {
  return createShell({
    manual,
    userName: FIXTURE_USER_NAME,
    homeTree: FIXTURE_TREE,
    getCurrentTime: () => TEST_TIME,
    ...overrides,
  });
}
