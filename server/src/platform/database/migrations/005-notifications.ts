import type { MigrationStep } from './parts';

export const notifications: MigrationStep = async () => undefined;
