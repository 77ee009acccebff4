import {render, screen} from '@testing-library/react-native';
import {LiveStatisticsCard} from '.';
import {createTestLiveState} from '../testing/createTestLiveState';

describe('LiveStatisticsCard', () => {
  it.each(['Points won: 1 to 4', 'Break points won: 0/0 to 1/2'])(
    'shows "%s" after a break at the second break point',
    expectedLabel => {
      render(<LiveStatisticsCard pointLog={createTestLiveState('BBBAB')} />);

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );
});
