// Metro resolves an image import to the id of a registered asset.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
