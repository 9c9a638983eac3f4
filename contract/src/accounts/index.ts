export * from './business';
export * from './member';
export * from './session';
