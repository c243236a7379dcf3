export interface MaterialCollections {
  fileChunks: { bytes: Buffer };
}
