export interface SharedFile {
  name: string;
  /** Bytes and not text, since decoding would drop a byte-order mark. */
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
  /** Apple's name for the same type. */
  uti: string;
}
