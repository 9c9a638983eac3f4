export * from './support';
export * from './ticket';
