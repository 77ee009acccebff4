import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {useSnackbar} from '.';
import {Button} from '../Button';
import {renderComponent} from '../testing/renderComponent';

function DeleteButton({action}) {
  const showSnackbar = useSnackbar();
  return (
    <Button
      label="Delete"
      onPress={() => showSnackbar({message: 'Match deleted', action})}
    />
  );
}

function openSnackbar(action) {
  renderComponent(<DeleteButton action={action} />);
  fireEvent.press(screen.getByRole('button', {name: 'Delete'}));
}

jest.useFakeTimers();

describe('Snackbar', () => {
  it('announces its message to screen readers', () => {
    const announceSpy = jest.spyOn(
      AccessibilityInfo,
      'announceForAccessibility',
    );

    openSnackbar();

    expect(announceSpy).toHaveBeenCalledWith('Match deleted');
  });

  it('closes after 4 seconds', () => {
    openSnackbar();

    act(() => jest.advanceTimersByTime(4_000));

    expect(screen.queryByText('Match deleted')).toBeNull();
  });

  it('stays open longer when it has an action', () => {
    openSnackbar({label: 'Undo', onPress: jest.fn()});

    act(() => jest.advanceTimersByTime(9_999));

    expect(screen.getByText('Match deleted')).toBeOnTheScreen();
  });

  it('runs a pressed action', () => {
    const onPress = jest.fn();
    openSnackbar({label: 'Undo', onPress});

    fireEvent.press(screen.getByRole('button', {name: 'Undo'}));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('closes when its action is pressed', () => {
    openSnackbar({label: 'Undo', onPress: jest.fn()});

    fireEvent.press(screen.getByRole('button', {name: 'Undo'}));

    expect(screen.queryByText('Match deleted')).toBeNull();
  });
});
