import type { MigrationStep } from './parts';

export const tickets: MigrationStep = async () => undefined;
