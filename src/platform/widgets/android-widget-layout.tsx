import type { ReactElement } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  SvgWidget,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/engine/widget/widget-timeline';
import { ARCH_HEIGHT, ARCH_WIDTH } from '@/ui/arch/arch-geometry';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/metrics';
import { FONT_FAMILIES } from '@/ui/theme/typography';

import { ARCH_SVG, createFlameSvg, createTaskIconSvg, LIT_ARCH_SVG } from './android-widget-art';
import { WIDGET_COLORS } from './widget-colors';
import {
  createWidgetContent,
  EMPTY_WIDGET_LINK,
  type WidgetContent,
  type WidgetLink,
  type WidgetTask,
} from './widget-content';

// The library calls these components as plain functions: they cannot use hooks, or return a fragment or null.

/** In density-independent pixels, as the launcher reports them. */
interface WidgetSize {
  width: number;
  height: number;
}

const MIN_WIDE_WIDTH = 260;
const MIN_TALL_HEIGHT = 170;
const SUMMARY_WIDTH = 170;
const COMPACT_ROW_HEIGHT = 26;
const ARCH_HEIGHT_FRACTION = 0.9;
const EMPTY_STATE_ARCH_FRACTION = 0.64;
const FLAME_SIZE = 28;

const ROOT_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  borderRadius: RADII.card,
  overflow: 'hidden',
  backgroundColor: WIDGET_COLORS.background as HexColor,
};

function createLinkProps({ label, url }: WidgetLink): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel: label };
}

/** The widget is drawn into a bitmap of a fixed size, so its text does not follow the system's font scale. */
function SingleLineText({ text, style }: { text: string; style: TextWidgetStyle }): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ color: WIDGET_COLORS.text as HexColor, fontFamily: FONT_FAMILIES.sansStrong, ...style }}
    />
  );
}

function StreakRow({
  content: { streak, streakUnit },
  isWide,
}: {
  content: WidgetContent;
  isWide: boolean;
}): ReactElement {
  const flameSvg = createFlameSvg(streak > 0 ? WIDGET_COLORS.streak : WIDGET_COLORS.textMuted);
  const unitStyle = { fontSize: 15, marginTop: SPACING.sm, color: WIDGET_COLORS.textMuted as HexColor };
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: SPACING.xs }}>
      <SvgWidget svg={flameSvg} style={{ width: FLAME_SIZE, height: FLAME_SIZE }} />
      <SingleLineText text={String(streak)} style={{ fontSize: 32, fontFamily: FONT_FAMILIES.serif }} />
      {isWide && <SingleLineText text={streakUnit} style={unitStyle} />}
    </FlexWidget>
  );
}

function TaskRow({ task, size }: { task: WidgetTask; size: WidgetSize }): ReactElement {
  const fontSize = size.width >= MIN_WIDE_WIDTH ? 16 : 13;
  const iconSize = fontSize + 2;
  const height = size.height >= MIN_TALL_HEIGHT ? MIN_TOUCH_SIZE : COMPACT_ROW_HEIGHT;
  return (
    <FlexWidget
      {...createLinkProps(task)}
      style={{ width: 'match_parent', height, flexDirection: 'row', alignItems: 'center', flexGap: SPACING.sm }}
    >
      <SvgWidget svg={createTaskIconSvg(task.icon)} style={{ width: iconSize, height: iconSize }} />
      <SingleLineText text={task.label} style={{ fontSize }} />
    </FlexWidget>
  );
}

function Arch({ size }: { size: WidgetSize }): ReactElement {
  const scale = Math.min((size.width - SUMMARY_WIDTH) / ARCH_WIDTH, (size.height * ARCH_HEIGHT_FRACTION) / ARCH_HEIGHT);
  return <SvgWidget svg={ARCH_SVG} style={{ width: ARCH_WIDTH * scale, height: ARCH_HEIGHT * scale }} />;
}

function ProgressLayout({ content, size }: { content: WidgetContent; size: WidgetSize }): ReactElement {
  const isWide = size.width >= MIN_WIDE_WIDTH;
  return (
    <FlexWidget
      {...createLinkProps({ label: content.spokenSummary, url: content.homeUrl })}
      style={{ ...ROOT_STYLE, flexDirection: 'row', alignItems: 'flex-end' }}
    >
      <FlexWidget
        style={{
          flex: 1,
          height: 'match_parent',
          paddingTop: SPACING.md,
          paddingLeft: SPACING.lg,
          paddingBottom: SPACING.sm,
        }}
      >
        <StreakRow content={content} isWide={isWide} />
        <FlexWidget style={{ flex: 1 }} />
        {content.tasks.map((task) => (
          <TaskRow key={task.url} task={task} size={size} />
        ))}
      </FlexWidget>
      {isWide && <Arch size={size} />}
    </FlexWidget>
  );
}

function EmptyLayout({ size }: { size: WidgetSize }): ReactElement {
  const archSize = Math.min(size.width, size.height) * EMPTY_STATE_ARCH_FRACTION;
  return (
    <FlexWidget
      {...createLinkProps(EMPTY_WIDGET_LINK)}
      style={{ ...ROOT_STYLE, alignItems: 'center', justifyContent: 'center' }}
    >
      <SvgWidget svg={LIT_ARCH_SVG} style={{ width: archSize, height: archSize }} />
      <SingleLineText text={EMPTY_WIDGET_LINK.label} style={{ fontSize: 16 }} />
    </FlexWidget>
  );
}

export function renderAndroidWidget(snapshot: WidgetSnapshot | null, size: WidgetSize): ReactElement {
  return snapshot ? (
    <ProgressLayout content={createWidgetContent(snapshot)} size={size} />
  ) : (
    <EmptyLayout size={size} />
  );
}
