import { validateCourse } from './course/validate-course';
import { validateResources } from './course/validate-resources';
import { validateTopics } from './course/validate-topics';
import { validateManual } from './manual/validate-manual';
import { validateRiddles } from './riddles/validate-riddles';

const VALIDATORS = new Map([
  ['manual', validateManual],
  ['course', validateCourse],
  ['topics', validateTopics],
  ['resources', validateResources],
  ['riddles', validateRiddles],
]);

const allNames = [...VALIDATORS.keys()];
const selectedNames = process.argv.slice(2);
for (const name of selectedNames.length > 0 ? selectedNames : allNames) {
  const errors = VALIDATORS.get(name)?.() ?? [`name="${name}" must be one of ${allNames.join(', ')}`];
  console.log([...errors, `${name}: ${errors.length} errors`].join('\n'));
  if (errors.length > 0) {
    process.exitCode = 1;
  }
}
