/** The system share sheet. Both methods resolve when the user cancels. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** `path` is absolute and has no `file://` prefix. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
