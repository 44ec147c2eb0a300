import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import type { Dashboard } from '../../../dashboards/dashboard';
import { t } from '../../../i18n';
import { DashboardNameSheet } from '../DashboardNameSheet';
import { DeleteSheet } from './DeleteSheet';

interface Props {
  dashboard: Dashboard;
}

/** The title bar's button for renaming and deleting. */
export function DashboardMenu({ dashboard }: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'rename' | 'delete' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Button
        variant="text"
        size="small"
        icon={Ellipsis}
        isIconOnly
        label={t('dashboards.menu.open')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={dashboard.name}
          items={[
            {
              label: t('dashboards.menu.rename'),
              icon: Pencil,
              onPress: () => setOpenSheet('rename'),
            },
            {
              label: t('dashboards.menu.delete'),
              icon: Trash2,
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <DashboardNameSheet dashboard={dashboard} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteSheet
          name={dashboard.name}
          change={{ type: 'deleteDashboard', dashboardId: dashboard.id }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
