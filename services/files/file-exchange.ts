import type { ImportFile } from '@/shared/import-export/files/read-import-file';

export interface FileExchange {
  /** Opens the system's file picker. Resolves to `null` if the learner cancels. The file can be read once. */
  pickFile: () => Promise<ImportFile | null>;
  /** Opens the share sheet with a CSV file. */
  shareCsv: (fileName: string, text: string) => Promise<void>;
}
