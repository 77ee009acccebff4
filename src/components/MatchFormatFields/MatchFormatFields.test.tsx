import {fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_FORMATS} from '@wristpoint/domain';
import {MatchFormatFields} from '.';
import {renderComponent} from '../testing/renderComponent';

function renderFields(overrides = {}, isExpanded = true) {
  const onChange = jest.fn();
  renderComponent(
    <MatchFormatFields
      format={{...DEFAULT_FORMATS.tennis, ...overrides}}
      isExpanded={isExpanded}
      onChange={onChange}
    />,
  );
  return onChange;
}

describe('MatchFormatFields', () => {
  it.each([
    ['radio', 'Best of 5', {bestOf: 5}],
    ['radio', 'Star', {deuceMode: 'star'}],
    ['radio', 'Short', {setType: 'short'}],
    ['radio', 'Super tiebreak', {finalSet: 'super10'}],
    ['switch', 'Tiebreak at 6–6', {tiebreakAt6: false}],
  ])('applies the %s "%s" as %j', (role, name, expectedChange) => {
    const onChange = renderFields();

    fireEvent.press(screen.getByRole(role, {name}));

    expect(onChange).toHaveBeenCalledWith({
      ...DEFAULT_FORMATS.tennis,
      ...expectedChange,
    });
  });

  it.each([
    [{deuceMode: 'star'}, 'Two advantages, then one point decides the game.'],
    [
      {bestOf: 1, finalSet: 'super10'},
      'One tiebreak to 10 points decides the match.',
    ],
  ])('explains %j', (overrides, expectedText) => {
    renderFields(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('omits the tiebreak switch for short sets', () => {
    renderFields({setType: 'short'});

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('opens the set rules in a sheet when it is not expanded', () => {
    renderFields({}, false);

    fireEvent.press(screen.getByRole('button', {name: 'More rules'}));

    expect(screen.getByRole('radio', {name: 'Full set'})).toBeChecked();
  });
});
