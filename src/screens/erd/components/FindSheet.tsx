import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { SheetTitleBar } from '../../../components/sheets/SheetTitleBar';
import { t } from '../../../i18n';
import { getTableIcon, TableFinder } from './TableFinder';

/** A sheet mounts all of its rows. */
const MAX_MATCH_COUNT = 50;

interface Props {
  onClose: () => void;
}

export const FindSheet = defineSheet(({ onClose }: Props) => (
  <Sheet
    label={t('erd.find.title')}
    header={<SheetTitleBar title={t('erd.find.title')} onClose={onClose} />}
    onClose={onClose}
  >
    <TableFinder
      onFound={onClose}
      renderMatches={(matches, showTable) => (
        <ListSection
          footer={
            matches.length > MAX_MATCH_COUNT
              ? t('erd.find.firstMatches', {
                  count: MAX_MATCH_COUNT,
                  total: matches.length,
                })
              : undefined
          }
        >
          {matches.slice(0, MAX_MATCH_COUNT).map(table => (
            <ListRow
              key={table.name}
              title={table.name}
              icon={getTableIcon(table)}
              onPress={() => showTable(table)}
            />
          ))}
        </ListSection>
      )}
    />
  </Sheet>
));
