/** A file that has been received into the temporary directory. */
export interface UploadedFile {
  path: string;
  originalName: string;
}

export type Download = { fileName: string; path: string } | { fileName: string; bytes: Buffer };

export interface FileStorage {
  /** Where files are written before `saveFile` moves them. */
  temporaryDirectory: string;
  /** Moves a file out of `temporaryDirectory`, and resolves once it is durable. */
  saveFile(institutionId: string, fileName: string, temporaryPath: string): Promise<void>;
  getFilePath(institutionId: string, fileName: string): string;
  deleteFile(institutionId: string, fileName: string): Promise<void>;
  /** Deletes temporary files, and the institution's files outside `knownFileNames`, once stale. */
  deleteOrphanFiles(institutionId: string, knownFileNames: ReadonlySet<string>): Promise<void>;
}
