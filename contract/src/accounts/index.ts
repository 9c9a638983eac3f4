export * from './business';
export * from './member';
export * from './session';
export * from './team';
