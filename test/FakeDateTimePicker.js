import { View } from 'react-native';

/** Exposes the picker's props on a host view, where `pickValue` finds them. */
export function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}
