import bicycle from '@iconify-icons/fluent-emoji-flat/bicycle';
import books from '@iconify-icons/fluent-emoji-flat/books';
import crescentMoon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import personInLotusPosition from '@iconify-icons/fluent-emoji-flat/person-in-lotus-position';
import personRunning from '@iconify-icons/fluent-emoji-flat/person-running';
import runningShoe from '@iconify-icons/fluent-emoji-flat/running-shoe';

/** `color` fills bars and rings; `bannerColor` is dark enough to carry white text. */
export const KIND_STYLES = {
  steps: {
    color: '#0A84E8',
    bannerColor: '#0757B0',
    illustration: runningShoe,
  },
  running: {
    color: '#E8590C',
    bannerColor: '#A83A05',
    illustration: personRunning,
  },
  cycling: { color: '#0C9E7A', bannerColor: '#06664F', illustration: bicycle },
  meditation: {
    color: '#9254DE',
    bannerColor: '#632DBE',
    illustration: personInLotusPosition,
  },
  sleep: {
    color: '#5C6BE8',
    bannerColor: '#3540AD',
    illustration: crescentMoon,
  },
  reading: { color: '#C77700', bannerColor: '#854C00', illustration: books },
  quiz: { color: '#DB3A84', bannerColor: '#A31A5B', illustration: lightBulb },
};
