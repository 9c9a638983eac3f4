export * from './call';
export * from './dashboard';
