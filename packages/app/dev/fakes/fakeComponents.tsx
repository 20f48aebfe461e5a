import type { DateTimePickerProps, WebViewProps } from '../../src/services/Services';

import { TextInput, View } from 'react-native';

/** Loads nothing. A test finds it by its label, reads its `url` prop and fires its events. */
export function FakeWebView(props: WebViewProps) {
  return <View {...props} />;
}

/** Confirms the text that a test enters in the input labelled "<title> picker". */
export function FakeDateTimePicker({ title, initialValue, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label={`${title} picker`} value={initialValue} onChangeText={onConfirm} />;
}
