export * from './decimal';
export * from './diary';
export * from './food';
export * from './language';
export * from './localDate';
export * from './verdict';
