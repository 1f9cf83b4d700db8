export * from './auth';
export * from './diaryRecord';
export * from './entitlements';
export * from './errors';
export * from './scan';
export * from './sync';
