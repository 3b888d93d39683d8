export * from './builders';
export { concatBytes } from './bytes';
export * from './drone-broadcast';
export * from './gdl90-encoder';
export * from './remote-id-encoder';
