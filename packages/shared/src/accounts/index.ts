export * from './blocks';
export * from './email-confirmation';
export * from './fields';
export * from './me';
export * from './sign-in';
