import type { ImportKind } from '@field-team-tracker/core/contract';
import { useState } from 'react';
import { useDiscardGuard } from '@/components';
import { ColumnsStep } from './columns-step';
import { FileStep } from './file-step';
import { PreviewStep } from './preview-step';
import { SummaryStep } from './summary-step';
import { useImport } from './use-import';

function ImportScreen({ kind }: { kind: ImportKind }) {
  const flow = useImport(kind);
  const [previewing, setPreviewing] = useState(false);
  const { draft, summary } = flow;
  useDiscardGuard(draft !== undefined && !summary);

  if (summary) return <SummaryStep kind={kind} summary={summary} />;
  if (!draft) return <FileStep kind={kind} flow={flow} />;
  return previewing ? (
    <PreviewStep {...{ kind, flow, draft }} onBack={() => setPreviewing(false)} />
  ) : (
    <ColumnsStep {...{ kind, flow, draft }} onNext={() => setPreviewing(true)} />
  );
}

export const ImportCustomersScreen = () => <ImportScreen kind="customers" />;
export const ImportEmployeesScreen = () => <ImportScreen kind="employees" />;
