/** Keyed by `<SHA-256 of the file>_<chunk index>`. */
export interface FileChunk {
  bytes: Buffer;
}

export interface MaterialCollections {
  fileChunks: FileChunk;
}
