import type { MigrationStep } from './parts';

export const billing: MigrationStep = async () => undefined;
