import type { Script } from '../../syntax/nodes';

/** Shell code that the script does not run itself, but stores for later or passes to another program. */
export interface IndirectCode {
  script: Script;
  /** A sentence that says when or where the code runs. */
  triggerDescription: string;
}
