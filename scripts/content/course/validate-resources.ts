import * as v from 'valibot';

import { listResources } from '@/content/resources';
import { ResourceSchema } from '@/engine/schema/resource';

import { findDuplicates, listSchemaErrors } from '../validation-checks';

export function validateResources(): string[] {
  const resources = listResources();
  return [
    ...listSchemaErrors(v.array(ResourceSchema), resources),
    ...findDuplicates(resources.map(({ id }) => id)).map((id) => `duplicate id "${id}"`),
  ];
}
