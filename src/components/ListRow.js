import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACING } from '../constants/tokens.js';
import { joinSpoken } from '../i18n/formatText.js';
import { Icon } from './Icon.js';
import { Selectable } from './Selectable.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A row of a list card: an `icon` name or a `leading` element, a `title` over a `description`,
 * and a `trailing` element. With `onPress` it is a button, and `trailing` defaults to a chevron.
 */
export function ListRow({ onPress, trailing, ...props }) {
  if (!onPress) return <RowLayout Container={View} accessible trailing={trailing} {...props} />;
  return (
    <RowLayout
      Container={Touchable}
      onPress={onPress}
      trailing={trailing ?? <Icon name="chevron-right" size="md" />}
      {...props}
    />
  );
}

/** The whole row is the control, so that it is one large target with one label. */
export function SwitchRow({ value, onChange, ...props }) {
  return (
    <RowLayout
      Container={Selectable}
      role="switch"
      isSelected={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.decoration}>
          <Switch value={value} />
        </View>
      }
      {...props}
    />
  );
}

export function RadioRow({ isSelected, ...props }) {
  const icon = isSelected ? 'radiobox-marked' : 'radiobox-blank';
  return <SelectableRow role="radio" markIcon={icon} isSelected={isSelected} {...props} />;
}

export function CheckboxRow({ isSelected, ...props }) {
  const icon = isSelected ? 'checkbox-marked' : 'checkbox-blank-outline';
  return <SelectableRow role="checkbox" markIcon={icon} isSelected={isSelected} {...props} />;
}

function SelectableRow({ markIcon, ...props }) {
  const mark = <Icon name={markIcon} color={props.isSelected ? 'primary' : 'outline'} />;
  return <RowLayout Container={Selectable} leading={mark} {...props} />;
}

function RowLayout({ Container, icon, leading, title, description, trailing, style, ...props }) {
  return (
    <Container aria-label={joinSpoken(title, description)} style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} color="primary" /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {description ? (
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  decoration: { pointerEvents: 'none' },
});
