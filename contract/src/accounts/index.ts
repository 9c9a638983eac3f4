export * from './business';
export * from './deletion';
export * from './member';
export * from './passwordReset';
export * from './providers';
export * from './session';
export * from './team';
export * from './timeZones';
