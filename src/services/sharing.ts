export interface SharedFile {
  /** With its extension, and without a directory. */
  name: string;
  mimeType: string;
  content: string;
}

export interface PrintedDocument {
  /** Ends in `.pdf`. */
  name: string;
  /** A complete page that refers to no other resource. */
  html: string;
}

/** Each method opens the system's share sheet. Dismissing the sheet is not a failure. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Prints `html` on US Letter pages, and shares the PDF. */
  sharePdf: (document: PrintedDocument) => Promise<void>;
}
