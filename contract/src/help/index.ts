export * from './help';
