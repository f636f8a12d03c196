export * from './fields';
export * from './me';
export * from './sign-in';
