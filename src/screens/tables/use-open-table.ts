import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that shows a table from any workspace tab. `database` is the open one by default. */
export function useOpenTable(): (tableName: string, database?: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (tableName, database) =>
      navigation.navigate('Workspace', {
        screen: 'Tables',
        // Replacing the stack discards the previous table's filters and followed references.
        params: {
          state: {
            routes: [
              { name: 'TableList' },
              { name: 'TableView', params: { tableName, database } },
            ],
          },
        },
      }),
    [navigation],
  );
}
