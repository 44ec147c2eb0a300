import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_SHEET_WIDTH } from '../../theme/use-layout';

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="rounded-t-sheet bg-background" />;
}

function Handle(): ReactNode {
  return (
    <View className="h-5 items-center justify-center">
      <View className="h-[5px] w-9 rounded-full bg-muted/50" />
    </View>
  );
}

interface Props {
  header: ReactNode;
  isDraggable: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function BottomSheetFrame({
  header,
  isDraggable,
  onClose,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  // A new `onClose` would change the sheet's context, which renders every input inside it.
  const onCloseRef = useRef(onClose);
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
  });
  const handleClose = useCallback(() => onCloseRef.current(), []);
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      enablePanDownToClose={isDraggable}
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top + 12}
      onClose={handleClose}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
      >
        <View className="bg-background">{header}</View>
        <View
          className="gap-3 px-4 pt-1"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
