// Metro resolves an imported asset to a module id on phones and to a URL on the web.
declare module '*.wasm' {
  const asset: number | string;
  export default asset;
}

declare module '*.wav' {
  const asset: number | string;
  export default asset;
}
