import { useState, type ReactNode } from 'react';
import type { RootStackParamList, ScreenProps } from '@/constants/routes';
import { useRecord } from '@/hooks/useRecords';
import { getTool } from '@/services/tools/toolCatalog';
import { ToolWorkspace } from '../components/ToolWorkspace';
import { jobCollection } from '../jobs/processingJob';

export function ToolScreen({ route: { params } }: ScreenProps<'Tool'>): ReactNode {
  // Navigating to the route that is already current only changes its parameters.
  return <RoutedWorkspace key={JSON.stringify(params)} {...params} />;
}

function RoutedWorkspace({ toolId, fileIds, jobId, options = {} }: RootStackParamList['Tool']): ReactNode {
  // Startup has loaded every job. The first value is kept, because a retry replaces the record.
  const [initialJob] = useState(useRecord(jobCollection, jobId).record);
  return (
    <ToolWorkspace
      tool={getTool(toolId)}
      initialFileIds={fileIds}
      initialOptions={initialJob?.options ?? options}
      initialJob={initialJob}
    />
  );
}
