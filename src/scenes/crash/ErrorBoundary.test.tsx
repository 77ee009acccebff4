import {fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '../../components/testing/renderComponent';
import {Text} from '../../components/Text';
import {ErrorBoundary} from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

let isFailing;
let crashReporter;

function FailingScene() {
  if (isFailing) {
    throw RENDER_ERROR;
  }
  return <Text>Recovered</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isFailing = true;
  crashReporter = {reportError: jest.fn()};
  renderComponent(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingScene />
    </ErrorBoundary>,
  );
});

it('reports a render error', () => {
  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('mounts its children again after Restart', () => {
  isFailing = false;

  fireEvent.press(screen.getByRole('button', {name: 'Restart'}));

  expect(screen.getByText('Recovered')).toBeVisible();
});
