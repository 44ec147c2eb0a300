import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../Button';
import { ScreenHeader } from '../ScreenHeader';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  kind?: 'dialog' | 'editor';
  /** The submit button in the header. */
  action: ButtonProps;
  /** Stays visible beneath the header, such as the error of a failed save. */
  notice?: ReactNode;
  /** If true, closing asks first. */
  hasUnsavedChanges: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A `Sheet` with Cancel, a title and a submit button. */
export function FormSheet({
  title,
  kind,
  action,
  notice,
  hasUnsavedChanges,
  onClose,
  children,
}: Props): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasUnsavedChanges
    ? () => setIsConfirmingDiscard(true)
    : onClose;
  const header = (
    <>
      <ScreenHeader
        title={title}
        leading={
          <Button
            variant="text"
            size="small"
            label={t('common.cancel')}
            onPress={requestClose}
          />
        }
        trailing={<Button size="small" {...action} />}
        className="pl-1 pr-4"
      />
      {notice ? <View className="px-4 pb-2">{notice}</View> : null}
    </>
  );
  return (
    <Sheet
      label={title}
      kind={kind}
      header={header}
      isDraggable={!hasUnsavedChanges}
      onClose={requestClose}
    >
      {children}
      {isConfirmingDiscard && (
        <DiscardChangesSheet
          onDiscard={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
