import { useState, type ReactNode } from 'react';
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
  hasUnsavedChanges,
  onClose,
  children,
}: Props): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasUnsavedChanges
    ? () => setIsConfirmingDiscard(true)
    : onClose;
  const header = (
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
