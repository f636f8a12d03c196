export * from './regulars';
export * from './requests';
