export interface TextSharing {
  copyText(text: string): void;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
