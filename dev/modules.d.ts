declare module '*.fc' {
  const moduleId: number;
  export default moduleId;
}

declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
