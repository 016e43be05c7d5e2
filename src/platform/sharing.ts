/** The system share sheet. Both calls also resolve when the user cancels. */
export interface Sharing {
  shareText(content: {
    title: string;
    message: string;
    url?: string;
  }): Promise<void>;
  shareFile(file: {
    title: string;
    path: string;
    mimeType: string;
  }): Promise<void>;
}
