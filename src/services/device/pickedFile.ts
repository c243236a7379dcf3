/** The value from which React Native's FormData streams a file. */
interface NativeFilePart {
  uri: string;
  name: string;
  type: string;
}

export interface PickedFile {
  name: string;
  /** In bytes. Null if the app that provides the file does not report it. */
  size: number | null;
  content: NativeFilePart | Blob;
}
