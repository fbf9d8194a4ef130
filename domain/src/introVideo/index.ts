export * from './limits';
export * from './media';
