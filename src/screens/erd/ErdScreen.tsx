import { useFocusEffect } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { buildDiagram, type Diagram } from '../../erd/diagram';
import { t } from '../../i18n';
import { useTrackEvent } from '../../stores/usage-store';
import { useWorkspaceStore } from '../../stores/workspace-store';
import { useLayout } from '../../theme/use-layout';
import { PendingContent } from '../tables/components/PendingContent';
import { TAB_ICONS } from '../workspace/tab-icons';
import { WorkspaceScreen } from '../workspace/WorkspaceScreen';
import { DiagramPane } from './components/DiagramPane';
import { DiagramSkeleton } from './components/DiagramSkeleton';
import { FindSheet } from './components/FindSheet';

function summarizeDiagram({ boxes, relationships }: Diagram): string {
  const tables = boxes.filter(box => box.kind === 'table');
  return [
    t('tables.list.tables', { count: tables.length }),
    t('erd.relationships', { count: relationships.length }),
  ].join(' · ');
}

export function ErdScreen(): ReactNode {
  const { isTablet } = useLayout();
  const { schema, schemaError, isSchemaLoading, session, refreshSchema } =
    useWorkspaceStore(state => state);
  const diagram = useMemo(() => schema && buildDiagram(schema), [schema]);
  const [isFinding, setIsFinding] = useState(false);
  const trackEvent = useTrackEvent();
  useFocusEffect(useCallback(() => trackEvent('erd_opened'), [trackEvent]));

  const refreshProps = {
    isBusy: isSchemaLoading,
    isDisabled: !session,
    onPress: refreshSchema,
  };

  function renderContent(): ReactNode {
    if (!diagram) {
      return isSchemaLoading ? (
        <DiagramSkeleton label={t('erd.loading')} />
      ) : (
        <PendingContent error={schemaError} onRetry={refreshSchema} />
      );
    }
    return diagram.boxes.length > 0 ? (
      <DiagramPane diagram={diagram} />
    ) : (
      <EmptyState
        icon={TAB_ICONS.Erd}
        title={t('erd.emptyTitle')}
        message={t('tables.list.emptyMessage')}
        action={{ label: t('common.refresh'), ...refreshProps }}
      />
    );
  }

  return (
    <WorkspaceScreen
      title={t('workspace.tabs.Erd')}
      subtitle={diagram ? summarizeDiagram(diagram) : undefined}
      actions={
        <>
          {!isTablet && (
            <Button
              variant="text"
              size="small"
              icon={Search}
              isIconOnly
              label={t('erd.find.title')}
              isDisabled={!diagram?.boxes.length}
              onPress={() => setIsFinding(true)}
            />
          )}
          <Button
            variant="text"
            size="small"
            icon={RefreshCw}
            isIconOnly
            label={t('erd.refresh')}
            {...refreshProps}
          />
        </>
      }
    >
      {diagram && schemaError && session && (
        <ErrorBanner
          error={schemaError}
          onRetry={refreshSchema}
          className="mx-4 my-2"
        />
      )}
      {renderContent()}
      {isFinding && <FindSheet onClose={() => setIsFinding(false)} />}
    </WorkspaceScreen>
  );
}
