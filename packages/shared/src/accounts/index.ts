export * from './blocks';
export * from './contact-details';
export * from './email-confirmation';
export * from './fields';
export * from './me';
export * from './recovery';
export * from './sign-in';
