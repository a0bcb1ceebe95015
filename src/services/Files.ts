/** The server's limit for an imported file. */
export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export interface PickedFile {
  name: string;
  /** Null if the document provider does not report a size. */
  sizeBytes: number | null;
  appendToFormData(formData: FormData, fieldName: string): void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export interface Files {
  /** Opens the system document picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system save sheet. Resolves to false if the user cancels. */
  saveFile(file: TextFile): Promise<boolean>;
}
