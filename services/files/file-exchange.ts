import type { ListFile } from '@/shared/import-export/read-list-file';

export interface FileExchange {
  /** Opens the system's file picker. Resolves to `null` if the learner cancels. */
  pickFile: () => Promise<ListFile | null>;
  /** Opens the share sheet with a CSV file. */
  shareCsv: (fileName: string, text: string) => Promise<void>;
}
