import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import type { AskRequest } from '../../../ask/build-ask-request';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { ConfirmSheetLayout } from '../../../components/sheets/ConfirmSheet';
import { defineSheet } from '../../../components/sheets/define-sheet';
import { t } from '../../../i18n';
import { RequestSheet } from './RequestSheet';

interface Props {
  /** The request that waits for the answer. */
  body: AskRequest;
  onAnswer: (isAllowed: boolean) => void;
}

export const ConsentSheet = defineSheet(({ body, onAnswer }: Props) => {
  const [isShowingRequest, setIsShowingRequest] = useState(false);
  return (
    <ConfirmSheetLayout
      icon={Sparkles}
      title={t('ask.consent.title')}
      message={t('ask.consent.message')}
      action={{ label: t('ask.consent.allow'), onPress: () => onAnswer(true) }}
      cancelLabel={t('ask.consent.decline')}
      onCancel={() => onAnswer(false)}
    >
      <ListSection>
        <ListRow
          icon={Send}
          title={t('ask.consent.sent')}
          subtitle={t('ask.consent.sentDetail')}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('ask.consent.neverSent')}
          subtitle={t('ask.consent.neverSentDetail')}
        />
        <ListRow
          title={t('ask.request.open')}
          tone="link"
          hasChevron
          onPress={() => setIsShowingRequest(true)}
        />
      </ListSection>
      {isShowingRequest && (
        <RequestSheet
          nextBody={body}
          onClose={() => setIsShowingRequest(false)}
        />
      )}
    </ConfirmSheetLayout>
  );
});
