import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import type { AskEntry } from '../../../ask/ask-entry';
import { planRepair } from '../../../ask/plan-repair';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { useWorkspaceStore } from '../../../stores/workspace-store';
import { useAskStore } from '../hooks/use-ask-store';
import { useCanAsk } from '../hooks/use-can-ask';
import { useSqlMode } from '../hooks/use-statement-review';

interface Props {
  entry: AskEntry;
  error: unknown;
}

/** Offers, once, to have the model correct its SQL. Renders nothing if `error` gives it nothing to correct. */
export function FixButton({ entry, error }: Props): ReactNode {
  const schema = useWorkspaceStore(state => state.schema);
  const repairEntry = useAskStore(state => state.repairEntry);
  const isRequested = useAskStore(state =>
    state.entries.some(({ repair }) => repair?.entryId === entry.id),
  );
  const canAsk = useCanAsk();
  const repair = planRepair(entry, error, { sqlMode: useSqlMode() });
  if (!repair || !schema || isRequested) {
    return null;
  }
  return (
    <Button
      size="small"
      icon={WandSparkles}
      label={t('ask.sql.fix')}
      isDisabled={!canAsk}
      onPress={() => repairEntry(entry, repair, schema)}
      className="self-start"
    />
  );
}
