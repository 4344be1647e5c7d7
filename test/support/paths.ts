import { resolveProjectPath } from '../../dev/paths.ts';

export { resolveProjectPath };

export const PROJECT_ROOT = resolveProjectPath();
