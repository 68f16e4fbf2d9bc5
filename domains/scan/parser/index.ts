export { parseTimetableImage } from './parseTimetableImage';
export * from './types';
