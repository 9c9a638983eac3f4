export * from './call';
export * from './dashboard';
export * from './report';
