import type { LucideIcon } from 'lucide-react-native';
import ChevronFirst from 'lucide-react-native/icons/chevron-first';
import ChevronLast from 'lucide-react-native/icons/chevron-last';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import {
  alignPosition,
  countPages,
  FIRST_PAGE,
  getPageIndex,
  LAST_PAGE,
  PAGE_SIZE,
  type PagePosition,
} from '../../../tables/page-position';
import { useLayout } from '../../../theme/use-layout';
import type { VisiblePage } from './use-page';
import { useRowCount } from './use-row-count';

interface Props {
  page: VisiblePage;
  /** True while `page` is being replaced. */
  isStale: boolean;
  isFocused: boolean;
  onChange: (position: PagePosition) => void;
}

/** Rows without a primary key cannot be read backwards, so their last page needs `rowCount`. */
function findLastPosition(
  page: VisiblePage,
  rowCount: number | undefined,
): PagePosition | null {
  if (page.request.table.primaryKey.length > 0) {
    return alignPosition(LAST_PAGE, rowCount);
  }
  return rowCount === undefined
    ? null
    : { origin: 'start', index: countPages(rowCount) - 1 };
}

function formatPageNumber(
  position: PagePosition,
  rowCount: number | undefined,
): string {
  const pageIndex = getPageIndex(position, rowCount);
  if (pageIndex === undefined) {
    return position.index === 0
      ? t('tables.pager.last')
      : t('tables.pager.fromEnd', { index: position.index });
  }
  const page = pageIndex + 1;
  return rowCount === undefined
    ? t('tables.pager.page', { page })
    : t('tables.pager.pageOf', {
        page,
        pageCount: Math.max(page, countPages(rowCount)),
      });
}

function formatRowRange(
  { request, rows }: VisiblePage,
  rowCount: number | undefined,
): string {
  const pageIndex = getPageIndex(request.position, rowCount);
  if (
    pageIndex === undefined ||
    rows.length === 0 ||
    rows.length === rowCount
  ) {
    return t('common.rows', { count: rows.length });
  }
  const offset = pageIndex * PAGE_SIZE;
  const range = { first: offset + 1, last: offset + rows.length };
  return rowCount === undefined || range.last > rowCount
    ? t('tables.pager.range', range)
    : t('tables.pager.rangeOf', { ...range, rowCount });
}

export function Pager({
  page,
  isStale,
  isFocused,
  onChange,
}: Props): ReactNode {
  const { isTablet } = useLayout();
  const isConnected = useWorkspaceStore(state => state.session !== null);
  const { rowCount, requestCount } = useRowCount(page, isFocused);
  const { position } = page.request;
  const canChange = isConnected && !isStale;

  // A page that was reached from the end before the count arrived has no page number until it is aligned.
  const isAligned = alignPosition(position, rowCount) === position;
  const displayedRowCount = isAligned ? rowCount : undefined;
  useEffect(() => {
    if (!isAligned && canChange) {
      onChange(alignPosition(position, rowCount));
    }
  }, [canChange, isAligned, onChange, position, rowCount]);

  function renderButton(
    icon: LucideIcon,
    label: string,
    target: PagePosition | null,
  ): ReactNode {
    return (
      <Button
        variant="secondary"
        size="small"
        icon={icon}
        isIconOnly
        label={label}
        isDisabled={!target || !canChange}
        onPress={() => target && onChange(target)}
      />
    );
  }

  if (page.visibleRows.length === 0) {
    return null;
  }
  const rowRange = page.hasInsertedRow
    ? t('tables.pager.newRow')
    : formatRowRange(page, displayedRowCount);
  const duration = t('tables.pager.duration', {
    milliseconds: Math.ceil(page.durationMs),
  });
  const countButton = requestCount && (
    <Button
      variant="text"
      size="small"
      label={t('tables.pager.count')}
      onPress={requestCount}
    />
  );
  return (
    <View className="min-h-[56px] flex-row items-center gap-2 border-t border-border px-4 py-1">
      {isTablet && (
        <View className="flex-1 flex-row items-center">
          <Text
            variant="footnote"
            tone="muted"
            numberOfLines={2}
            className="shrink"
          >
            {rowRange} · {duration}
          </Text>
          {countButton}
        </View>
      )}
      {renderButton(
        ChevronFirst,
        t('tables.pager.first'),
        page.previous && FIRST_PAGE,
      )}
      {renderButton(ChevronLeft, t('tables.pager.previous'), page.previous)}
      <View
        aria-live="polite"
        className={`items-center ${isTablet ? 'px-1' : 'flex-1'}`}
      >
        <Text
          variant="footnote"
          className="text-center font-semibold tabular-nums"
        >
          {formatPageNumber(position, displayedRowCount)}
        </Text>
        {!isTablet &&
          (countButton ?? (
            <Text variant="caption" tone="muted" className="text-center">
              {rowRange}
            </Text>
          ))}
      </View>
      {renderButton(ChevronRight, t('tables.pager.next'), page.next)}
      {renderButton(
        ChevronLast,
        t('tables.pager.last'),
        page.next && findLastPosition(page, rowCount),
      )}
    </View>
  );
}
