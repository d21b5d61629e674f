/** Metro resolves an HTML file to an asset module id. */
declare module '*.html' {
  const assetModule: number;
  export default assetModule;
}

/** scripts/generatePdfViewer.ts inlines these two file types as bytes. */
declare module '*.wasm' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module '*.pfb' {
  const bytes: Uint8Array;
  export default bytes;
}
