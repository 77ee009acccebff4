import {calculateScorePanelLayout} from './calculateScorePanelLayout';

it.each([
  {width: 358, setCount: 3, fontScale: 1, expected: true},
  {width: 358, setCount: 4, fontScale: 1, expected: false},
  {width: 288, setCount: 2, fontScale: 1, expected: true},
  {width: 288, setCount: 2, fontScale: 1.3, expected: false},
])(
  'sets areSetsBesideName to $expected for $setCount sets in $width dp at font scale $fontScale',
  ({width, setCount, fontScale, expected}) => {
    const layout = calculateScorePanelLayout(
      {width, height: 300},
      setCount,
      fontScale,
    );

    expect(layout.areSetsBesideName).toBe(expected);
  },
);

it.each([
  [300, 160],
  [166, 100],
  [0, 32],
])(
  'gives a panel %i dp high a points font size of %i',
  (height, expectedFontSize) => {
    const layout = calculateScorePanelLayout({width: 358, height}, 1, 1);

    expect(layout.pointsFontSize).toBeCloseTo(expectedFontSize);
  },
);
