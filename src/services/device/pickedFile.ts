export interface PickedFile {
  name: string;
  size: number;
}
