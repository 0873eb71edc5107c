import type {Task} from '../../domain/tasks/Task';

export const MIME_TYPES = {
  binary: 'application/octet-stream',
  csv: 'text/csv',
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export interface ExportResult {
  /** Characters that a PDF cannot print. The user confirms them before the file leaves. */
  missingCharacters: readonly string[];
}

export interface ExportFormat {
  label: string;
  description?: string;
  /** With its extension. It may hold users' text. */
  fileName: string;
  /** A PDF gets a preview. */
  mimeType: string;
  /** Creates the file at a temporary FileStore path. */
  write(path: string, task: Task): Promise<ExportResult | void>;
}
