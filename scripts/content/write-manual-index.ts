import { writeFileSync } from 'node:fs';

import { createManualIndexSource, MANUAL_INDEX_PATH } from './manual/manual-index-source';

writeFileSync(MANUAL_INDEX_PATH, createManualIndexSource());
