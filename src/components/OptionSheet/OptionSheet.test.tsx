import {fireEvent, screen} from '@testing-library/react-native';
import {OptionSheet} from '.';
import {renderComponent} from '../testing/renderComponent';

const OPTIONS = [
  {value: 'en', label: 'English'},
  {value: 'es', label: 'Español'},
];

function renderSheet() {
  const handlers = {onChange: jest.fn(), onClose: jest.fn()};
  renderComponent(
    <OptionSheet
      isVisible
      label="Language"
      options={OPTIONS}
      value="en"
      {...handlers}
    />,
  );
  return handlers;
}

describe('OptionSheet', () => {
  it('checks the option of the current value', () => {
    renderSheet();

    expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
      'English',
    );
  });

  it('reports the pressed option', () => {
    const {onChange} = renderSheet();

    fireEvent.press(screen.getByRole('radio', {name: 'Español'}));

    expect(onChange).toHaveBeenCalledWith('es');
  });

  it('closes when an option is pressed', () => {
    const {onClose} = renderSheet();

    fireEvent.press(screen.getByRole('radio', {name: 'Español'}));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
