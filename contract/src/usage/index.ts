export * from './answering';
export * from './usage';
