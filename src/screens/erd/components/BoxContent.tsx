import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import {
  BOX_WIDTH,
  getBoxHeight,
  HEADER_HEIGHT,
  ROW_HEIGHT,
  type Box,
  type BoxColumn,
} from '../../../erd/box';
import { MAX_SCALE } from '../../../erd/camera';
import type { DetailLevel } from '../../../erd/render-window';
import { t } from '../../../i18n';
import { TAB_ICONS } from '../../workspace/tab-icons';

const KIND_ICONS = { table: TAB_ICONS.Tables, view: Eye, external: Database };
const KIND_TONES = {
  table: 'link',
  view: 'keyword',
  external: 'muted',
} as const;
const LINE_HEIGHT_RATIO = 1.25;
const NAME_FONT_SIZE = 28;

/** Ignores the system's text size, because a box has a fixed size and zooming enlarges it. */
function BoxText({
  fontSize,
  ...props
}: ComponentProps<typeof Text> & { fontSize: number }): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      {...props}
    />
  );
}

function BoxName({ box }: { box: Box }): ReactNode {
  const lineHeight = NAME_FONT_SIZE * LINE_HEIGHT_RATIO;
  return (
    <View className="flex-1 justify-center px-2">
      <BoxText
        fontSize={NAME_FONT_SIZE}
        numberOfLines={Math.floor(getBoxHeight(box) / lineHeight)}
        className="text-center font-semibold"
      >
        {/* A zero-width space lets a long name wrap between its words. */}
        {box.title.replace(/[_.]/g, '$&\u200B')}
      </BoxText>
    </View>
  );
}

interface ColumnProps {
  column: BoxColumn;
  resolution: number;
}

function ColumnCells({ column, resolution }: ColumnProps): ReactNode {
  const iconSize = 12 * resolution;
  const linkIcon = column.isForeignKey && (
    <Icon icon={Link} tone="link" size={iconSize} />
  );
  return (
    <>
      <View style={{ width: iconSize }}>
        {column.isPrimaryKey ? (
          <Icon icon={KeyRound} tone="warning" size={iconSize} />
        ) : (
          linkIcon
        )}
      </View>
      <BoxText fontSize={13 * resolution} className="shrink">
        {column.name}
      </BoxText>
      {column.isPrimaryKey && linkIcon}
      <BoxText
        fontSize={11 * resolution}
        tone="muted"
        className="ml-auto shrink-0"
      >
        {column.type}
      </BoxText>
    </>
  );
}

/**
 * iOS rasterizes text at its layout size, which blurs when it is scaled up.
 * The content is therefore laid out `resolution` times too large and scaled down.
 */
function BoxColumns({
  box,
  resolution,
}: {
  box: Box;
  resolution: number;
}): ReactNode {
  const spacing = { gap: 7 * resolution, paddingHorizontal: 12 * resolution };
  const rowStyle = { ...spacing, height: ROW_HEIGHT * resolution };
  return (
    <View
      className="absolute"
      style={{
        width: BOX_WIDTH * resolution,
        transformOrigin: 'left top',
        transform: [{ scale: 1 / resolution }],
      }}
    >
      <View
        className="flex-row items-center border-b border-border"
        style={{ ...spacing, height: HEADER_HEIGHT * resolution }}
      >
        <Icon
          icon={KIND_ICONS[box.kind]}
          tone={KIND_TONES[box.kind]}
          size={15 * resolution}
        />
        <BoxText fontSize={14 * resolution} className="shrink font-semibold">
          {box.title}
        </BoxText>
      </View>
      {box.columns.map(column => (
        <View
          key={column.name}
          className="flex-row items-center"
          style={rowStyle}
        >
          <ColumnCells column={column} resolution={resolution} />
        </View>
      ))}
      {box.hiddenColumnCount > 0 && (
        <View className="items-center justify-center" style={rowStyle}>
          <BoxText fontSize={11 * resolution} tone="muted">
            {t('erd.box.moreColumns', { count: box.hiddenColumnCount })}
          </BoxText>
        </View>
      )}
    </View>
  );
}

interface Props {
  box: Box;
  detailLevel: DetailLevel;
}

export const BoxContent = memo(({ box, detailLevel }: Props) => {
  switch (detailLevel) {
    case 'outlines':
      return <View className="flex-1 rounded-xl bg-link" />;
    case 'names':
      return <BoxName box={box} />;
    case 'columns':
      return <BoxColumns box={box} resolution={1} />;
    case 'magnified':
      return <BoxColumns box={box} resolution={MAX_SCALE} />;
  }
});
