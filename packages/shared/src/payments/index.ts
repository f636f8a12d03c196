export * from './cards';
export * from './charge';
export * from './earnings';
export * from './history';
export * from './operator';
export * from './provider-pages';
export * from './transfers';
export * from './session-account';
