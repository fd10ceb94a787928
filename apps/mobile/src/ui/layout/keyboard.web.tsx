import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

// A browser keeps the focused field above its keyboard itself.

export { Fragment as KeyboardProvider } from 'react';

// With `on-drag`, react-native-web blurs the input on every scroll, also one that code starts.
export const KEYBOARD_DISMISS_MODE = 'none';

export function KeyboardAvoidingContainer({ style, ...viewProps }: ViewProps) {
  return <View style={[{ flex: 1 }, style]} {...viewProps} />;
}

export const KeyboardStickyContainer = View;

export function KeyboardScrollView(scrollViewProps: ScrollViewProps) {
  return <ScrollView {...scrollViewProps} />;
}
