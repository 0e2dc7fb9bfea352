export interface PickedFile {
  name: string;
  /** Exactly as stored, never decoded. Null for a file over the limit, which is not read at all. */
  bytes: ArrayBuffer | null;
}

/** Lets the user choose any file, since CSV goes by many types. Null if they cancel. */
export type PickFile = (maxBytes: number) => Promise<PickedFile | null>;
