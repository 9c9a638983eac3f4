export * from './agent';
export * from './backOffice';
export * from './documents';
export * from './goLive';
export * from './hours';
export * from './transferRules';
