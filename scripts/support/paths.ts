import path from 'node:path';

/** npm, Jest and the benchmark runner all run from the project root. */
export const PROJECT_ROOT = process.cwd();

/** Public data and recorded drives. A clone need not have this directory. */
export const REFERENCE_DATA_DIRECTORY = path.resolve(PROJECT_ROOT, '..', 'shared');
