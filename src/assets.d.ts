declare module '*.jpg' {
  /** Metro's asset id, which `Image` accepts as its source. */
  const assetId: number;
  export default assetId;
}

declare module '*.html' {
  const assetId: number;
  export default assetId;
}
