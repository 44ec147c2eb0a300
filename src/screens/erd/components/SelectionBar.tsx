import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { DIRECTIONS } from '../../../erd/free-position';
import { t } from '../../../i18n';
import type { BoxAction } from './BoxView';
import { FloatingBar } from './FloatingBar';

const DIRECTION_ICONS = {
  left: ArrowLeft,
  up: ArrowUp,
  down: ArrowDown,
  right: ArrowRight,
};

interface Props {
  title: string;
  onAction: (action: BoxAction) => void;
  onClear: () => void;
}

/** Opens the selected box, or moves it without a drag. */
export function SelectionBar({ title, onAction, onClear }: Props): ReactNode {
  const [isMoving, setIsMoving] = useState(false);
  if (isMoving) {
    return (
      <FloatingBar>
        {DIRECTIONS.map(direction => (
          <Button
            key={direction}
            variant="text"
            icon={DIRECTION_ICONS[direction]}
            isIconOnly
            label={t(`erd.move.${direction}`)}
            onPress={() => onAction(direction)}
          />
        ))}
        <Button
          variant="text"
          label={t('common.done')}
          onPress={() => setIsMoving(false)}
        />
      </FloatingBar>
    );
  }
  return (
    <FloatingBar>
      <Text numberOfLines={1} className="max-w-[170px] pl-4 pr-2 font-semibold">
        {title}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('erd.selection.open')}
        onPress={() => onAction('activate')}
      />
      <Button
        variant="text"
        size="small"
        label={t('erd.selection.move')}
        onPress={() => setIsMoving(true)}
      />
      <Button
        variant="mutedText"
        icon={X}
        isIconOnly
        label={t('erd.selection.clear')}
        onPress={onClear}
      />
    </FloatingBar>
  );
}
