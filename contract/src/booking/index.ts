export * from './booking';
export * from './calendar';
