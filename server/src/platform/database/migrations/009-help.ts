import type { MigrationStep } from './parts';

export const help: MigrationStep = async () => undefined;
