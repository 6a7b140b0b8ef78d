import type { Resource } from '@/engine/schema/resource';

export function listResources(): readonly Resource[] {
  return require('../../content/resources/resources.json');
}
