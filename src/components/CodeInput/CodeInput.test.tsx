import {fireEvent, render, screen} from '@testing-library/react-native';
import {CodeInput} from '.';

describe('CodeInput', () => {
  it.each([
    ['a typed character', 'K7', 'K7M', 'K7M'],
    ['a deletion', 'K7M', 'K7', 'K7'],
    [
      'a whole pasted link',
      '',
      'https://example.com/s/K7MQ4X',
      'https://example.com/s/K7MQ4X',
    ],
    [
      'a pasted code without the earlier characters',
      'AB',
      'ABK7MQ4X',
      'K7MQ4X',
    ],
  ])('reports %s', (_description, value, inputText, expectedText) => {
    const onChangeText = jest.fn();
    render(
      <CodeInput label="Code" value={value} onChangeText={onChangeText} />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), inputText);

    expect(onChangeText).toHaveBeenCalledWith(expectedText);
  });
});
