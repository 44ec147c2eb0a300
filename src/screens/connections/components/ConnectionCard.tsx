import { compact } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Database from 'lucide-react-native/icons/database';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useCurrentTime } from '../../../components/use-current-time';
import type { Connection } from '../../../connections/connection';
import { formatAddress } from '../../../connections/connection-address';
import { formatLastUsed } from '../../../connections/format-last-used';
import { t } from '../../../i18n';
import {
  useConnectionsStore,
  type ConnectionEntry,
} from '../../../stores/connections-store';
import { CONNECTION_TINTS } from '../connection-colors';
import { ConnectionMenu } from './ConnectionMenu';

function listBadges(
  { ssh, useTls, isReadOnly }: Connection,
  isDeviceOnly: boolean,
): ComponentProps<typeof Badge>[] {
  return compact<ComponentProps<typeof Badge> | false>([
    ssh.enabled && { label: t('connections.card.ssh'), icon: Lock },
    useTls && { label: t('connections.card.tls') },
    isReadOnly && { label: t('connections.card.readOnly'), tone: 'warning' },
    isDeviceOnly && { label: t('connections.card.deviceOnly'), icon: CloudOff },
  ]);
}

interface Props {
  entry: ConnectionEntry;
  isConnecting: boolean;
  onOpen: () => void;
  /** Cancels the attempt in progress, whichever card started it. */
  onCancel: () => void;
}

export function ConnectionCard({
  entry: { connection, lastUsedTime },
  isConnecting,
  onOpen,
  onCancel,
}: Props): ReactNode {
  const { id, name, engine, database, color } = connection;
  const currentTime = useCurrentTime(60_000);
  const isDeviceOnly = useConnectionsStore(state =>
    state.deviceOnlyIds.includes(id),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const subtitle = compact([t(`common.engines.${engine}`), database]).join(
    ' · ',
  );
  const address = formatAddress(connection);
  const badges = listBadges(connection, isDeviceOnly);
  const status = isConnecting
    ? t('connections.card.connecting')
    : formatLastUsed(lastUsedTime, currentTime);
  const details = [
    subtitle,
    address,
    ...badges.map(badge => badge.label),
    status,
  ].join(', ');

  function openMenu(): void {
    onCancel();
    setIsMenuOpen(true);
  }

  return (
    <View className="grow">
      <Pressable
        role="button"
        aria-label={t('connections.card.open', { name, details })}
        aria-busy={isConnecting}
        disabled={isConnecting}
        onPress={() => onOpen()}
        onLongPress={openMenu}
        className="grow gap-3.5 rounded-card bg-card p-4 active:opacity-60"
      >
        <View className="flex-row items-center gap-3 pr-9">
          <IconTile icon={Database} tone={CONNECTION_TINTS[color]} />
          <View className="flex-1">
            <Text variant="headline" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="footnote" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          </View>
        </View>
        <Text
          variant="code"
          tone="muted"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {address}
        </Text>
        <View className="mt-auto min-h-6 flex-row flex-wrap items-center gap-1.5">
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
          <View className="ml-auto flex-row items-center gap-2">
            {isConnecting && <Spinner />}
            <Text variant="footnote" tone="muted">
              {status}
            </Text>
          </View>
        </View>
      </Pressable>
      <Button
        variant="mutedText"
        isIconOnly
        icon={isConnecting ? X : Ellipsis}
        label={
          isConnecting
            ? t('connections.card.cancel')
            : t('connections.card.actions', { name })
        }
        onPress={isConnecting ? onCancel : openMenu}
        className="absolute right-1 top-4"
      />
      <ConnectionMenu
        connection={connection}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}
