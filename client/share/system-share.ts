export interface SharedFile {
  uri: string;
  mimeType: string;
}

/** Opens the system's share sheet. Dismissing the sheet is not an error. */
export interface SystemShare {
  shareFile: (file: SharedFile) => Promise<void>;
  shareUrl: (url: string) => Promise<void>;
}
