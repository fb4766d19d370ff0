declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
