// metro.config.js declares .wasm files as assets, which resolve to their URL in a browser.
declare module '*.wasm' {
  const url: string;
  export default url;
}
