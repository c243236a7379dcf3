export interface Program {
  id: string;
}
export interface Content {
  id: string;
}

export type CenterRefusalReason = never;
