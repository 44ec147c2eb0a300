import { chunk } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { AskRequest } from '../../../ask/build-ask-request';
import { formatJson } from '../../../ask/format-json';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { SheetTitleBar } from '../../../components/sheets/SheetTitleBar';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useToastStore } from '../../../stores/toast-store';

/** A body can have thousands of lines, which a device cannot draw as one text view. */
const LINES_PER_PAGE = 200;

interface Props {
  /** The request for the question that has not been sent yet. */
  nextBody: AskRequest;
  lastBody?: AskRequest;
  onClose: () => void;
}

export const RequestSheet = defineSheet(
  ({ nextBody, lastBody, onClose }: Props) => {
    const copyText = useToastStore(state => state.copyText);
    const [choice, setChoice] = useState(nextBody.question ? 'next' : 'last');
    const [pageCount, setPageCount] = useState(1);
    const body = choice === 'last' && lastBody ? lastBody : nextBody;
    const json = useMemo(() => formatJson(body), [body]);
    const pages = chunk(json.split('\n'), LINES_PER_PAGE);
    const title = t('ask.request.title');
    return (
      <Sheet
        label={title}
        header={<SheetTitleBar title={title} onClose={onClose} />}
        onClose={onClose}
      >
        <View className="flex-row items-center gap-3 pl-1">
          <Text variant="footnote" tone="muted" className="flex-1">
            {t('ask.request.message')}
          </Text>
          <Button
            variant="secondary"
            size="small"
            icon={Copy}
            label={t('common.copy')}
            onPress={() => copyText(json)}
          />
        </View>
        {lastBody && (
          <SegmentedControl
            label={t('ask.request.choice')}
            options={[
              { value: 'last', label: t('ask.request.last') },
              { value: 'next', label: t('ask.request.next') },
            ]}
            value={choice}
            onChange={setChoice}
          />
        )}
        <View testID="request-body" className="rounded-card bg-card p-3">
          {pages.slice(0, pageCount).map((lines, index) => (
            <Text key={index} variant="code" selectable>
              {lines.join('\n')}
            </Text>
          ))}
        </View>
        {pageCount < pages.length && (
          <Button
            variant="text"
            label={t('ask.request.showMore')}
            onPress={() => setPageCount(pageCount + 1)}
          />
        )}
      </Sheet>
    );
  },
);
