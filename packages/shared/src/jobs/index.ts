export * from './applications';
export * from './job';
export * from './timing';
