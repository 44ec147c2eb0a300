import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../../theme/use-layout';

interface Props {
  database: ReactNode;
  ssh: ReactNode;
  safety: ReactNode;
  test: ReactNode;
}

/** Arranges the editor's sections in one, two or three columns. */
export function EditorColumns({
  database,
  ssh,
  safety,
  test,
}: Props): ReactNode {
  const { isTablet, isWide } = useLayout();
  const columnClass = isTablet ? 'flex-1 gap-6' : 'gap-6';
  return (
    <View className={isTablet ? 'flex-row gap-4' : 'gap-6'}>
      <View className={columnClass}>
        {!isTablet && test}
        {database}
        {isTablet && safety}
      </View>
      <View className={columnClass}>
        {ssh}
        {isTablet ? !isWide && test : safety}
      </View>
      {isWide && <View className={columnClass}>{test}</View>}
    </View>
  );
}
