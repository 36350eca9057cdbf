declare module '*.wasm' {
  const asset: string;
  export default asset;
}
