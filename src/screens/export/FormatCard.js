import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card.js';
import { FittedText } from '../../components/FittedText.js';
import { Hint } from '../../components/Hint.js';
import { Icon } from '../../components/Icon.js';
import { OptionTile } from '../../components/OptionTile.js';
import { SPACING } from '../../constants/tokens.js';
import { exportStrings } from '../../i18n/exportStrings.js';
import { EXPORT_FORMATS } from './exportFormats.js';

export function FormatCard() {
  const { field } = useController({ name: 'format' });

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label={exportStrings.fileType} style={styles.row}>
        {Object.entries(EXPORT_FORMATS).map(([format, { icon }]) => {
          const isSelected = format === field.value;
          const { name } = exportStrings.formats[format];
          return (
            <OptionTile
              key={format}
              aria-label={name}
              isSelected={isSelected}
              onPress={() => field.onChange(format)}
              style={styles.tile}
            >
              <Icon name={icon} color={isSelected ? 'primary' : 'onSurfaceVariant'} />
              <FittedText variant={isSelected ? 'smallStrong' : 'small'}>{name}</FittedText>
            </OptionTile>
          );
        })}
      </View>
      <Hint style={styles.hint}>{exportStrings.formats[field.value].hint}</Hint>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  row: { flexDirection: 'row' },
  tile: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  hint: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
});
