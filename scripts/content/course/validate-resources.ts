import * as v from 'valibot';

import { listResources } from '@/content/resources';
import { ResourceSchema } from '@/engine/schema/resource';

import { checkUnique, listSchemaErrors } from '../validation-checks';

export function validateResources(): string[] {
  const resources = listResources();
  const resourceIds = resources.map(({ id }) => id);
  return [...listSchemaErrors(v.array(ResourceSchema), resources), ...checkUnique('id', resourceIds)];
}
