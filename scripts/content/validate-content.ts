import { validateCourse } from './course/validate-course';
import { validateResources } from './course/validate-resources';
import { validateTopics } from './course/validate-topics';
import { validateManual } from './validate-manual';
import { validateRiddles } from './validate-riddles';

const VALIDATORS: Record<string, () => string[]> = {
  manual: validateManual,
  course: validateCourse,
  topics: validateTopics,
  resources: validateResources,
  riddles: validateRiddles,
};

const selectedNames = process.argv.slice(2);
for (const [name, validate] of Object.entries(VALIDATORS)) {
  if (selectedNames.length === 0 || selectedNames.includes(name)) {
    const errors = validate();
    console.log([...errors, `${name}: ${errors.length} errors`].join('\n'));
    if (errors.length > 0) {
      process.exitCode = 1;
    }
  }
}
