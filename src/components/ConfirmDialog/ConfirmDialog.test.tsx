import {fireEvent, screen} from '@testing-library/react-native';
import {ConfirmDialog} from '.';
import {renderComponent} from '../testing/renderComponent';

function renderDialog(isVisible = true) {
  const handlers = {onConfirm: jest.fn(), onCancel: jest.fn()};
  renderComponent(
    <ConfirmDialog
      isVisible={isVisible}
      title="Delete this match?"
      message="It leaves your history."
      confirmLabel="Delete"
      {...handlers}
    />,
  );
  return handlers;
}

describe('ConfirmDialog', () => {
  it('renders nothing while it is not visible', () => {
    renderDialog(false);

    expect(screen.queryByText('Delete this match?')).toBeNull();
  });

  it.each([
    ['onConfirm', 'Delete'],
    ['onCancel', 'Cancel'],
  ])('calls %s for the %s button', (handlerName, name) => {
    const handlers = renderDialog();

    fireEvent.press(screen.getByRole('button', {name}));

    expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
  });

  it('cancels on the system Back', () => {
    const {onCancel} = renderDialog();

    fireEvent(screen.getByText('Delete this match?'), 'requestClose');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
