import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Keyboard, StyleSheet} from 'react-native';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Screen} from './Screen';
import {useSnackbar} from './Snackbar';
import {renderComponent, SAFE_AREA_METRICS} from './testing/renderComponent';
import {Text} from './Text';

const KEYBOARD_HEIGHT_DP = 300;
/** Android reports the keyboard's height without the navigation bar below it. */
const COVERED_HEIGHT_DP = KEYBOARD_HEIGHT_DP + SAFE_AREA_METRICS.insets.bottom;

function emitKeyboardEvent(eventName) {
  const event = {endCoordinates: {height: KEYBOARD_HEIGHT_DP}};
  act(() => DeviceEventEmitter.emit(eventName, event));
}

/** Sums the bottom padding and margin of the host ancestors of `text`. */
function getBottomOffset(text) {
  let offset = 0;
  for (let node = screen.getByText(text); node; node = node.parent) {
    if (typeof node.type === 'string') {
      const style = StyleSheet.flatten(node.props.style);
      offset += (style?.paddingBottom ?? 0) + (style?.marginBottom ?? 0);
    }
  }
  return offset;
}

function ResendButton() {
  const showSnackbar = useSnackbar();
  return (
    <Button label="Resend" onPress={() => showSnackbar({message: 'Sent'})} />
  );
}

// React Native loads the Keyboard module lazily, and it misses the events before that.
beforeAll(() => Keyboard.dismiss());
afterEach(() => emitKeyboardEvent('keyboardDidHide'));

describe('with a keyboard that is already visible', () => {
  beforeEach(() => emitKeyboardEvent('keyboardDidShow'));

  it('keeps the footer of a new screen above it', () => {
    renderComponent(<Screen footer={<Text>Footer</Text>} />);

    expect(getBottomOffset('Footer')).toBeGreaterThanOrEqual(COVERED_HEIGHT_DP);
  });

  it('keeps a new snackbar above it', () => {
    renderComponent(
      <Screen>
        <ResendButton />
      </Screen>,
    );

    fireEvent.press(screen.getByRole('button', {name: 'Resend'}));

    expect(getBottomOffset('Sent')).toBeGreaterThanOrEqual(COVERED_HEIGHT_DP);
  });

  it('keeps a new sheet above it', () => {
    renderComponent(
      <BottomSheet isVisible title="Your name" onClose={jest.fn()}>
        <Text>Field</Text>
      </BottomSheet>,
    );

    expect(getBottomOffset('Field')).toBeGreaterThanOrEqual(COVERED_HEIGHT_DP);
  });

  it('returns the footer to the safe area once it is hidden', () => {
    renderComponent(<Screen footer={<Text>Footer</Text>} />);

    emitKeyboardEvent('keyboardDidHide');

    expect(getBottomOffset('Footer')).toBe(32);
  });
});
