import type {SideNames, Sport} from '@wristpoint/domain';

import type {SampleMatch} from './sampleMatch';

/** Each name has 24 characters, the phone's limit. */
export const LONG_NAMES: Record<Sport, SideNames> = {
  tennis: {
    sideAName: 'Guillermo Domínguez-Mora',
    sideBName: 'Wenceslao Montemayor Gil',
  },
  padel: {
    sideAName: 'Me & Inmaculada Martínez',
    sideBName: 'Maximiliano & Concepción',
  },
};

const FIRST_FOUR_SETS = '7-6(10) 6-7(10) 7-6(8) 6-7(9)';

/** Gives `sample` the longest names, and makes its last set the fifth. */
export function lengthenMatch<Sample extends SampleMatch>(
  sample: Sample,
): Sample {
  const lastSet = sample.sets?.split(' ').at(-1) ?? '';
  const finalSet = lastSet.startsWith('[') ? 'super10' : 'full';
  return {
    ...sample,
    ...LONG_NAMES[sample.sport ?? 'tennis'],
    format: {...sample.format, bestOf: 5, finalSet},
    sets: `${FIRST_FOUR_SETS} ${lastSet}`,
  };
}
