import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Table2 from 'lucide-react-native/icons/table-2';
import Workflow from 'lucide-react-native/icons/workflow';

export const TAB_ICONS = {
  Tables: Table2,
  Ask: Sparkles,
  Dashboards: LayoutDashboard,
  Erd: Workflow,
};

export type TabName = keyof typeof TAB_ICONS;
