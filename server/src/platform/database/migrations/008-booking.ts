import type { MigrationStep } from './parts';

export const booking: MigrationStep = async () => undefined;
