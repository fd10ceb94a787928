import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { KeyboardAvoidingContainer } from './keyboard';

test('the keyboard offset is the height above the parent, less the bottom safe area', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <KeyboardAvoidingContainer testID="container" />
    </SafeAreaInsetsContext>,
  );
  const headerHeight = 109;
  const height = Dimensions.get('window').height - 47 - headerHeight;
  await fireEventAsync(screen.getByTestId('container'), 'layout', {
    nativeEvent: { layout: { x: 0, y: headerHeight, width: 390, height } },
  });
  expect(screen.getByTestId('container')).toHaveProp('keyboardVerticalOffset', 47 - 34);
});
