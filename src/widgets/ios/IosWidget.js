import { Capsule, Circle, HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Babel replaces this function with its source text, which runs in the widget extension. There the
 * names imported above are globals and no other module exists, so the helpers are nested and the
 * theme arrives in props.
 */
export function IosWidget({ content, palettes, textStyles }, environment) {
  'widget';

  // WidgetKit renders its placeholder without props.
  if (!content) {
    const placeholderFill = { type: 'hierarchical', style: 'quaternary' };
    return (
      <Image systemName="calendar" modifiers={[containerBackground(placeholderFill, 'widget')]} />
    );
  }

  const symbolNames = {
    Day: 'sun.max.fill',
    Night: 'moon.fill',
    Hour12: 'clock.fill',
    Hour8: 'clock',
    OT: 'bolt.fill',
    OnCall: 'phone.fill',
  };
  const colors = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  // A tinted home screen keeps only opacity, so text on an opaque fill would be invisible.
  const isTinted = ['accented', 'vibrant'].includes(environment.widgetRenderingMode);

  function fillShape(color, shape) {
    return background(isTinted ? '#FFFFFF26' : color, shape);
  }

  function expandFrame(alignment) {
    return frame({ maxWidth: Infinity, maxHeight: Infinity, alignment });
  }

  function renderText(text, style, options = {}) {
    return (
      <Text
        modifiers={[
          font({ size: style.size, weight: style.isBold ? 'semibold' : 'regular' }),
          foregroundStyle(options.color ?? colors[style.colorRole]),
          lineLimit(options.lineCount ?? 1),
          minimumScaleFactor(options.minScale ?? 1),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderWorkplace(shift) {
    return (
      <HStack spacing={5}>
        <Circle
          modifiers={[foregroundStyle(shift.workplaceColor), frame({ width: 8, height: 8 })]}
        />
        {renderText(shift.workplaceName, textStyles.detail)}
      </HStack>
    );
  }

  function renderNextShift(shift) {
    return (
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[
          padding({ all: 14 }),
          expandFrame('leading'),
          accessibilityElement('ignore'),
          accessibilityLabel(shift.spokenLabel),
        ]}
      >
        <HStack
          spacing={5}
          modifiers={[
            padding({ horizontal: 10, vertical: 5 }),
            fillShape(shift.color, shapes.capsule()),
          ]}
        >
          <Image systemName={symbolNames[shift.type]} size={12} color={shift.textColor} />
          {renderText(shift.title, textStyles.label, { color: shift.textColor })}
        </HStack>
        <Spacer minLength={0} />
        {renderText(shift.day, textStyles.day, { minScale: 0.7 })}
        {renderText(shift.startTime, textStyles.time, { minScale: 0.7 })}
        {renderText(shift.endTime, textStyles.detail)}
        {renderWorkplace(shift)}
      </VStack>
    );
  }

  function createCardModifiers(alignment) {
    return [
      padding({ horizontal: 9 }),
      expandFrame(alignment),
      fillShape(colors.surfaceVariant, shapes.roundedRectangle({ cornerRadius: 16 })),
    ];
  }

  function renderLaterShift(shift, index) {
    return (
      <Link key={index} destination={shift.url} modifiers={[accessibilityLabel(shift.spokenLabel)]}>
        <HStack spacing={8} modifiers={createCardModifiers('leading')}>
          <Capsule modifiers={[foregroundStyle(shift.color), frame({ width: 4, height: 44 })]} />
          <VStack alignment="leading" spacing={2}>
            {renderText(shift.day, textStyles.label, { minScale: 0.85 })}
            {renderText(shift.summary, textStyles.detail)}
            {renderWorkplace(shift)}
          </VStack>
        </HStack>
      </Link>
    );
  }

  function renderLaterShifts() {
    return (
      <VStack
        spacing={4}
        modifiers={[padding({ vertical: 8, trailing: 8 }), expandFrame('center')]}
      >
        {content.laterShifts.map(renderLaterShift)}
        {content.endNote !== '' && (
          <HStack modifiers={createCardModifiers('center')}>
            {renderText(content.endNote, textStyles.detail)}
          </HStack>
        )}
      </VStack>
    );
  }

  function renderMessage(message) {
    return (
      <VStack
        alignment="leading"
        spacing={2}
        modifiers={[padding({ all: 14 }), expandFrame('leading'), accessibilityElement('combine')]}
      >
        <Image systemName="calendar" size={24} color={colors.primary} />
        <Spacer minLength={0} />
        {renderText(message.title, textStyles.title, { lineCount: 2 })}
        {renderText(message.detail, textStyles.detail, { lineCount: 2 })}
      </VStack>
    );
  }

  return (
    <HStack
      spacing={0}
      modifiers={[containerBackground(colors.surface, 'widget'), widgetURL(content.url)]}
    >
      {content.message ? renderMessage(content.message) : renderNextShift(content.nextShift)}
      {!content.message && environment.widgetFamily === 'systemMedium' && renderLaterShifts()}
    </HStack>
  );
}
