import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {TextField} from '.';

function NameField({initialValue = '', ...props}) {
  const [value, setValue] = useState(initialValue);
  return (
    <TextField
      label="Name"
      maxLength={3}
      value={value}
      onChangeText={setValue}
      {...props}
    />
  );
}

describe('TextField', () => {
  it('truncates text to maxLength code points', () => {
    render(<NameField />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'ab🎾🎾');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('ab🎾');
  });

  it('rejects an insertion into a full field', () => {
    render(<NameField initialValue="Ana" />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'XAna');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });

  it('counts an emoji as one character', () => {
    render(<NameField initialValue="a🎾" hasCounter />);

    expect(screen.getByText('2/3')).toBeOnTheScreen();
  });

  it('shows its error as an alert', () => {
    render(<NameField error="Enter a name" />);

    expect(screen.getByRole('alert', {name: 'Enter a name'})).toBeOnTheScreen();
  });
});
