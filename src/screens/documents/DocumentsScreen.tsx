import type {ReactElement} from 'react';
import {EmptyState, OfflineBanner, ScrollScreen, TabHeader} from '../../components';
import {WorkspaceSelector} from '../workspaces/WorkspaceSelector';

export function DocumentsScreen(): ReactElement {
  return (
    <>
      <TabHeader title={<WorkspaceSelector />} />
      <OfflineBanner />
      <ScrollScreen>
        <EmptyState
          title="No documents yet"
          message="Scan a paper receipt, or import a PDF, photo or e-invoice."
        />
      </ScrollScreen>
    </>
  );
}
