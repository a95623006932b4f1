import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import type { ImportTaskState } from '@/hooks/import-export/use-import-task';

export function TaskStatus({ task }: { task: ImportTaskState }): ReactElement | null {
  if (task.errorMessage) return <Notice icon="warning" message={task.errorMessage} />;
  if (task.progress === null) return null;
  return <ProgressBar label="Import progress" value={Math.round(100 * task.progress)} max={100} />;
}
