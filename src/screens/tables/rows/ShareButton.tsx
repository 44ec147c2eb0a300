import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { useShareCsv } from '../../../components/grid/use-share-csv';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import type { ResultColumn } from '../../../database/query';
import { t } from '../../../i18n';
import { useToastStore } from '../../../stores/toast-store';
import { isNumericType } from '../../../tables/column-type';
import type { Page } from '../../../tables/load-page';
import { loadWholePage } from '../../../tables/load-whole-values';
import { describeTableError } from '../../../tables/table-error';
import { useSessionGetter } from '../hooks/use-session-getter';

interface Props {
  page: Page | undefined;
}

/** Shares `page` as CSV. If there are other pages, it first says that the file omits them. */
export function ShareButton({ page }: Props): ReactNode {
  const getSession = useSessionGetter();
  const shareCsv = useShareCsv();
  const showToast = useToastStore(state => state.showToast);
  const [pendingPage, setPendingPage] = useState<Page | null>(null);
  const sharing = useMutation({
    async mutationFn(sharedPage: Page) {
      const { table } = sharedPage.request;
      const columns = table.columns.map(
        ({ name, type }): ResultColumn => ({
          name,
          kind: isNumericType(type) ? 'number' : 'text',
        }),
      );
      await shareCsv(
        { columns, rows: await loadWholePage(getSession, sharedPage) },
        table.name,
      );
    },
    onError(error) {
      const { title, message } = describeTableError(error);
      showToast(`${title}. ${message}`, 'danger');
    },
  });

  function handlePress(): void {
    if (page?.previous || page?.next) {
      setPendingPage(page);
    } else if (page) {
      sharing.mutate(page);
    }
  }

  return (
    <>
      {' '}
      <Button
        variant="secondary"
        size="small"
        icon={Share}
        isIconOnly
        label={t('tables.rows.share')}
        isBusy={sharing.isPending}
        isDisabled={!page?.rows.length}
        onPress={handlePress}
      />
      {pendingPage && (
        <ConfirmSheet
          icon={Share}
          title={t('tables.share.title')}
          message={t('tables.share.message')}
          action={{
            label: t('tables.share.action', { count: pendingPage.rows.length }),
            onPress() {
              setPendingPage(null);
              sharing.mutate(pendingPage);
            },
          }}
          onCancel={() => setPendingPage(null)}
        />
      )}
    </>
  );
}
