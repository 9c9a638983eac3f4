export * from './endpoint';
export * from './events';
export * from './fields';
export * from './phone';
export * from './problems';
export * from './server';
export * from './time';
export * from './words';
