import { t } from '../../i18n';
import { useServices } from '../../stores/services-context';
import { useToastStore } from '../../stores/toast-store';
import {
  buildCsv,
  buildCsvFileName,
  type CsvSource,
} from '../../tables/build-csv';

/** Returns a function that opens the share sheet with a CSV file named after `title`. A failure shows a toast. */
export function useShareCsv(): (
  result: CsvSource,
  title: string,
) => Promise<void> {
  const { files } = useServices();
  const showToast = useToastStore(state => state.showToast);
  return async (result, title) => {
    try {
      await files.shareTextFile({
        name: buildCsvFileName(title),
        mimeType: 'text/csv',
        text: buildCsv(result),
      });
    } catch {
      showToast(t('grid.shareFailed'), 'danger');
    }
  };
}
