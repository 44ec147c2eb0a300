import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Pressable, View } from 'react-native';
import { t } from '../../i18n';
import { MAX_SHEET_WIDTH, useLayout } from '../../theme/use-layout';
import { BottomSheetFrame } from './BottomSheetFrame';
import { CenteredFrame } from './CenteredFrame';

const MENU_WIDTH = 380;

export interface SheetProps {
  /** Announced by screen readers. */
  label: string;
  /** Stays visible while the content scrolls. */
  header?: ReactNode;
  /** On a tablet, dialogs and menus float in the centre and editors rise from the bottom. */
  kind?: 'dialog' | 'menu' | 'editor';
  /** Set to false if `onClose` may leave the sheet open. */
  isDraggable?: boolean;
  /** Called for the backdrop, a downward drag and Android back. */
  onClose: () => void;
  children: ReactNode;
}

/** The scrolling frame of a component made with `defineSheet`. */
export function Sheet({
  label,
  header,
  kind = 'dialog',
  isDraggable = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { isTablet } = useLayout();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  // The newest listener runs first, so subscribing once keeps the top sheet first.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      className="flex-1"
    >
      <Pressable
        role="button"
        aria-label={t('common.dismissSheet')}
        onPress={() => onClose()}
        className="absolute inset-0 bg-black/55"
      />
      {isTablet && kind !== 'editor' ? (
        <CenteredFrame
          header={header}
          width={kind === 'menu' ? MENU_WIDTH : MAX_SHEET_WIDTH}
        >
          {children}
        </CenteredFrame>
      ) : (
        <BottomSheetFrame
          header={header}
          isDraggable={isDraggable}
          onClose={onClose}
        >
          {children}
        </BottomSheetFrame>
      )}
    </View>
  );
}
