export * from './airac-cycle';
export * from './airspace-feature-schemas';
export * from './airspace-features';
export * from './airspace-package';
export * from './altitude-limit';
export * from './catalog';
export * from './cell-grid';
export * from './geometry';
