import { fireEvent, render, screen } from '@testing-library/react-native';
import { Stepper } from '../forms/stepper';
import { Button } from './button';

function tapButton(name, timestamp, pageY = 800) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn', { nativeEvent: { pageX: 200, pageY, timestamp } });
  fireEvent.press(button);
}

test.each([
  ['ignores the second tap of a double tap', 1000, 1200, 805, 0],
  ['accepts a later tap at the same position', 3000, 3400, 800, 1],
  ['accepts an immediate tap at another position', 5000, 5200, 750, 1],
])('a button %s', (_description, firstTimestamp, secondTimestamp, pageY, expectedCallCount) => {
  const sendInvitations = jest.fn();
  render(<Button label="Review and send" onPress={() => {}} />);
  tapButton('Review and send', firstTimestamp);
  render(<Button label="Send" onPress={sendInvitations} />);
  tapButton('Send', secondTimestamp, pageY);
  expect(sendInvitations).toHaveBeenCalledTimes(expectedCallCount);
});

test('a stepper counts both taps of a double tap', () => {
  const changeValue = jest.fn();
  render(<Stepper label="Adults" value={2} maximum={20} onChange={changeValue} />);
  tapButton('Increase Adults', 7000);
  tapButton('Increase Adults', 7150);
  expect(changeValue).toHaveBeenCalledTimes(2);
});
