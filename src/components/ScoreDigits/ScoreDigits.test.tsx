import {renderAsync, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Animated} from 'react-native';
import {ScoreDigits} from '.';

const timing = jest.spyOn(Animated, 'timing');

async function renderDigits({isReducedMotion}) {
  timing.mockClear();
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(isReducedMotion);
  await renderAsync(<ScoreDigits value="15" fontSize={96} />);
}

jest.useFakeTimers();

describe('ScoreDigits', () => {
  it('does not animate its first value', async () => {
    await renderDigits({isReducedMotion: false});

    expect(timing).not.toHaveBeenCalled();
  });

  it('animates a changed value for 150 ms', async () => {
    await renderDigits({isReducedMotion: false});

    await screen.rerenderAsync(<ScoreDigits value="30" fontSize={96} />);

    expect(timing).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({duration: 150}),
    );
  });

  it('does not animate when the system asks for reduced motion', async () => {
    await renderDigits({isReducedMotion: true});

    await screen.rerenderAsync(<ScoreDigits value="30" fontSize={96} />);

    expect(timing).not.toHaveBeenCalled();
  });
});
