import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that shows a table of the open database, from any workspace tab. */
export function useOpenTable(): (tableName: string) => void {
  const navigation = useNavigation();
  return useCallback(
    tableName =>
      navigation.navigate('Workspace', {
        screen: 'Tables',
        // Replacing the stack discards the previous table's filters and followed references.
        params: {
          state: {
            routes: [
              { name: 'TableList' },
              { name: 'TableView', params: { tableName } },
            ],
          },
        },
      }),
    [navigation],
  );
}
