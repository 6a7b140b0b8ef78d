import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  Link,
  Spacer,
  Text,
  UnevenRoundedRectangle,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WIDGET_COLORS } from './widget-colors';
import type { WidgetContent, WidgetLink, WidgetTask } from './widget-content';

/** Stored in UserDefaults, which crashes the app if a value is null. */
export interface IosWidgetProps {
  colors: typeof WIDGET_COLORS;
  /** A bare link if there is no snapshot. */
  content: WidgetContent | WidgetLink;
}

/**
 * Babel turns this function into a string that the widget extension evaluates, with the imports from `@expo/ui` as
 * globals. It can refer to nothing else outside its body, which includes the helpers that Babel adds for spreads.
 */
export function IosWidgetLayout(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { colors, content } = props;
  const family = environment.widgetFamily;
  const isMedium = family === 'systemMedium';
  const isAccessory = family.startsWith('accessory');
  const SYMBOLS = { riddle: 'key.horizontal', practice: 'arrow.2.squarepath', done: 'checkmark' } as const;
  const MARGIN = 16;
  const MIN_TEXT_SCALE = 0.7;
  const MEDIUM_ARCH_WIDTH = 160;
  const EMPTY_STATE_ARCH_WIDTH = 108;
  const ARCH_ASPECT_RATIO = 1.2;
  const ARCH_WIDTH_IN_RINGS = 14.6;
  const TINTED_RING_OPACITY = 0.1;

  function renderText(text: string, fontOptions: Parameters<typeof font>[0], color = colors.text): ReactElement {
    return (
      <Text modifiers={[font(fontOptions), foregroundStyle(color), lineLimit(1), minimumScaleFactor(MIN_TEXT_SCALE)]}>
        {text}
      </Text>
    );
  }

  function renderArch(width: number): ReactElement {
    const height = width / ARCH_ASPECT_RATIO;
    const ringThickness = width / ARCH_WIDTH_IN_RINGS;
    // A tinted home screen and the Mac desktop discard colors, so there the rings differ in opacity.
    const isFullColor = environment.widgetRenderingMode === 'fullColor';
    const rings = colors.archRamp.map((color, ringIndex) => {
      const inset = ringIndex * ringThickness;
      const radius = width / 2 - inset;
      return (
        <UnevenRoundedRectangle
          key={color}
          topLeadingRadius={radius}
          topTrailingRadius={radius}
          modifiers={[
            foregroundStyle(isFullColor ? color : colors.text),
            opacity(isFullColor ? 1 : TINTED_RING_OPACITY),
            frame({ width: 2 * radius, height: height - inset }),
          ]}
        />
      );
    });
    const promptColor = isFullColor ? colors.background : colors.text;
    return (
      <ZStack alignment="bottom" modifiers={[accessibilityHidden()]}>
        {rings}
        <ZStack modifiers={[padding({ bottom: width / 9 })]}>
          {renderText('>_', { size: width / 6, weight: 'bold', design: 'monospaced' }, promptColor)}
        </ZStack>
      </ZStack>
    );
  }

  function renderTask({ icon, label, url }: WidgetTask): ReactElement {
    const size = isMedium ? 16 : 14;
    const row = (
      <HStack spacing={6} modifiers={[frame({ height: isMedium ? 36 : 24 })]}>
        <Image
          systemName={SYMBOLS[icon]}
          color={colors[icon]}
          modifiers={[font({ size: size - 2, weight: 'semibold' }), frame({ width: size + 6 }), accessibilityHidden()]}
        />
        {renderText(label, { size, weight: 'semibold' })}
      </HStack>
    );
    return isMedium ? <Link destination={url}>{row}</Link> : row;
  }

  function renderHomeScreen({ streak, streakUnit, streakLabel, tasks }: WidgetContent): ReactElement {
    const margins = padding({ top: MARGIN, leading: MARGIN, bottom: isMedium ? 8 : 12, trailing: 4 });
    return (
      <HStack alignment="bottom" spacing={0}>
        <VStack alignment="leading" spacing={0} modifiers={[margins]}>
          <HStack
            alignment="firstTextBaseline"
            spacing={6}
            modifiers={[accessibilityElement(), accessibilityLabel(streakLabel)]}
          >
            <Image systemName="flame.fill" size={24} color={streak > 0 ? colors.streak : colors.textMuted} />
            {renderText(String(streak), { size: 34, weight: 'semibold', design: 'serif' })}
            {isMedium && renderText(streakUnit, { size: 16 }, colors.textMuted)}
          </HStack>
          <Spacer minLength={0} />
          {tasks.map(renderTask)}
        </VStack>
        <Spacer minLength={0} />
        {isMedium && renderArch(MEDIUM_ARCH_WIDTH)}
      </HStack>
    );
  }

  function renderCircle(child: ReactElement, spokenLabel: string): ReactElement {
    return (
      <ZStack modifiers={[accessibilityElement(), accessibilityLabel(spokenLabel)]}>
        <AccessoryWidgetBackground />
        <ZStack modifiers={[padding({ all: 6 })]}>{child}</ZStack>
      </ZStack>
    );
  }

  function renderProgress(progress: WidgetContent): ReactElement {
    switch (family) {
      case 'accessoryInline':
        return <Label systemImage="flame.fill" title={`${progress.streak} · ${progress.primaryLink.label}`} />;
      case 'accessoryCircular':
        return renderCircle(
          <VStack spacing={0}>
            <Image systemName="flame.fill" size={16} />
            {renderText(String(progress.streak), { size: 20, weight: 'semibold' })}
          </VStack>,
          progress.spokenSummary,
        );
      case 'accessoryRectangular':
        return (
          <HStack spacing={0}>
            <VStack alignment="leading" spacing={0}>
              {renderText(progress.streakLabel, { size: 16, weight: 'semibold' })}
              {progress.tasks.map((task) => renderText(task.label, { size: 14 }))}
            </VStack>
            <Spacer minLength={0} />
          </HStack>
        );
      default:
        return renderHomeScreen(progress);
    }
  }

  function renderEmptyState({ label }: WidgetLink): ReactElement {
    switch (family) {
      case 'accessoryInline':
      case 'accessoryRectangular':
        return <Label systemImage="terminal" title={label} />;
      case 'accessoryCircular':
        return renderCircle(
          <Text modifiers={[font({ size: 11, weight: 'semibold' }), multilineTextAlignment('center')]}>{label}</Text>,
          label,
        );
      default:
        return (
          <VStack spacing={12}>
            {renderArch(EMPTY_STATE_ARCH_WIDTH)}
            {renderText(label, { size: 16, weight: 'semibold' })}
          </VStack>
        );
    }
  }

  const backgroundColor = isAccessory ? 'transparent' : colors.background;
  // iOS 16 has neither content margins nor container backgrounds.
  const isIos16 = environment.widgetContentMargins === undefined;
  const getProgressUrl = (progress: WidgetContent): string => (isMedium ? progress.homeUrl : progress.primaryLink.url);
  return (
    <ZStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        background(isIos16 ? backgroundColor : 'transparent'),
        containerBackground(backgroundColor, 'widget'),
        widgetURL('url' in content ? content.url : getProgressUrl(content)),
      ]}
    >
      {'url' in content ? renderEmptyState(content) : renderProgress(content)}
    </ZStack>
  );
}
