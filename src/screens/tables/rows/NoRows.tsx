import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { t } from '../../../i18n';
import type { Page } from '../../../tables/load-page';
import { FIRST_PAGE } from '../../../tables/page-position';
import { hasCriteria } from '../../../tables/row-filter';
import { TAB_ICONS } from '../../workspace/tab-icons';
import type { RowView } from './use-row-view';

interface Props {
  page: Page;
  view: RowView;
  /** Offered if the whole table is empty. */
  emptyAction: ButtonProps;
}

export function NoRows({ page, view, emptyAction }: Props): ReactNode {
  const { table, criteria } = page.request;
  const values = { table: table.name, search: criteria.search };
  if (page.previous || page.next) {
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title={t('tables.rows.emptyPageTitle')}
        message={t('tables.rows.emptyPageMessage')}
        action={{
          label: t('tables.rows.showFirstPage'),
          onPress: () => view.setPosition(FIRST_PAGE),
        }}
      />
    );
  }
  if (hasCriteria(criteria)) {
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title={t('tables.rows.noMatchesTitle')}
        message={t(
          criteria.search
            ? 'tables.rows.noSearchMatches'
            : 'tables.rows.noFilterMatches',
          values,
        )}
        action={{
          label: t('tables.rows.showAll'),
          variant: 'secondary',
          onPress: view.clearCriteria,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={TAB_ICONS.Tables}
      title={t('tables.rows.emptyTitle')}
      message={t('tables.rows.emptyMessage', values)}
      action={emptyAction}
    />
  );
}
