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
  {height: 300, setCount: 1, fontScale: 1, expected: 160},
  {height: 178, setCount: 1, fontScale: 1, expected: 100},
  {height: 178, setCount: 1, fontScale: 1.3, expected: 88},
  {height: 188, setCount: 5, fontScale: 1, expected: 100},
  {height: 0, setCount: 1, fontScale: 1, expected: 32},
])(
  'sets pointsFontSize to $expected for $setCount sets in a height of $height dp at font scale $fontScale',
  ({height, setCount, fontScale, expected}) => {
    const layout = calculateScorePanelLayout(
      {width: 358, height},
      setCount,
      fontScale,
    );

    expect(layout.pointsFontSize).toBeCloseTo(expected);
  },
);
