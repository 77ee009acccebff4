import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from '.';

describe('Button', () => {
  it.each([
    [1, {}],
    [0, {isBusy: true}],
    [0, {isDisabled: true}],
  ])(
    'calls onPress %d times for a press with the props %j',
    (expectedCallCount, props) => {
      const onPress = jest.fn();
      render(<Button label="Save" onPress={onPress} {...props} />);

      fireEvent.press(screen.getByRole('button', {name: 'Save'}));

      expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});
