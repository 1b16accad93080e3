import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FieldRow } from '../../components/form/FieldRow.js';
import { LinkButton } from '../../components/LinkButton.js';
import { OptionTile } from '../../components/OptionTile.js';
import { PatternStrip } from '../../components/rotation/PatternStrip.js';
import { Text } from '../../components/Text.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';
import { splitIntoChunks } from '../../domain/records.js';
import { getCycleLength } from '../../domain/rotations/rotationPattern.js';
import { CUSTOM_PRESET_NAME, ROTATION_PRESETS } from '../../domain/rotations/rotationPresets.js';
import { describePattern, rotationStrings } from '../../i18n/rotationStrings.js';
import { CustomPatternCard } from './CustomPatternCard.js';

const PRESET_ROWS = splitIntoChunks(ROTATION_PRESETS, 2);

/** The presets, and the custom pattern. `draft` is null while the custom pattern is invalid. */
export function PatternPicker({ draft }) {
  const { field } = useController({ name: 'presetName' });

  return (
    <>
      <View role="radiogroup" aria-label={rotationStrings.pattern} style={styles.grid}>
        {PRESET_ROWS.map((presets, rowIndex) => (
          <FieldRow key={rowIndex}>
            {presets.map((preset) => (
              <PresetTile
                key={preset.name}
                preset={preset}
                isSelected={preset.name === field.value}
                onPress={() => field.onChange(preset.name)}
              />
            ))}
          </FieldRow>
        ))}
      </View>
      {field.value === CUSTOM_PRESET_NAME ? (
        <CustomPatternCard draft={draft} />
      ) : (
        <LinkButton
          icon="tune-variant"
          label={rotationStrings.buildPattern}
          onPress={() => field.onChange(CUSTOM_PRESET_NAME)}
          style={styles.link}
        />
      )}
    </>
  );
}

function PresetTile({ preset, ...tileProps }) {
  const { colors } = useTheme();
  return (
    <OptionTile
      aria-label={preset.name}
      accessibilityHint={describePattern(preset.pattern)}
      color="surface"
      style={styles.tile}
      {...tileProps}
    >
      <View style={styles.tileHeader}>
        <Text variant="label">{preset.name}</Text>
        <Text variant="small" color="onSurfaceVariant">
          {rotationStrings.dayCount(getCycleLength(preset.pattern))}
        </Text>
      </View>
      <PatternStrip rotation={preset} templateColors={[colors.primary]} />
    </OptionTile>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  tile: { gap: SPACING.xs, padding: 10, paddingTop: SPACING.sm, borderRadius: RADIUS.lg },
  tileHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The 44-point target already has its own space above and below the label.
  link: { marginVertical: -SPACING.md, paddingHorizontal: SPACING.xs },
});
