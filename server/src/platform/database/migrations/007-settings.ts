import type { MigrationStep } from './parts';

export const settings: MigrationStep = async () => undefined;
