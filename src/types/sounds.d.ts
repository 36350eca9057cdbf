declare module '*.wav' {
  /** The id under which Metro registers the asset. */
  const assetId: number;
  export default assetId;
}
