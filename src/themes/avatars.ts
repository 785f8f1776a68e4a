import bear from '@iconify-icons/fluent-emoji-flat/bear';
import cat from '@iconify-icons/fluent-emoji-flat/cat-face';
import dog from '@iconify-icons/fluent-emoji-flat/dog-face';
import dolphin from '@iconify-icons/fluent-emoji-flat/dolphin';
import fox from '@iconify-icons/fluent-emoji-flat/fox';
import frog from '@iconify-icons/fluent-emoji-flat/frog';
import hedgehog from '@iconify-icons/fluent-emoji-flat/hedgehog';
import koala from '@iconify-icons/fluent-emoji-flat/koala';
import lion from '@iconify-icons/fluent-emoji-flat/lion';
import otter from '@iconify-icons/fluent-emoji-flat/otter';
import owl from '@iconify-icons/fluent-emoji-flat/owl';
import panda from '@iconify-icons/fluent-emoji-flat/panda';
import penguin from '@iconify-icons/fluent-emoji-flat/penguin';
import rabbit from '@iconify-icons/fluent-emoji-flat/rabbit-face';
import tiger from '@iconify-icons/fluent-emoji-flat/tiger-face';
import turtle from '@iconify-icons/fluent-emoji-flat/turtle';

export const AVATAR_STYLES = {
  fox: { illustration: fox, color: '#E8590C' },
  panda: { illustration: panda, color: '#0C9E7A' },
  owl: { illustration: owl, color: '#9254DE' },
  otter: { illustration: otter, color: '#0A84E8' },
  penguin: { illustration: penguin, color: '#0A84E8' },
  koala: { illustration: koala, color: '#0C9E7A' },
  lion: { illustration: lion, color: '#C77700' },
  frog: { illustration: frog, color: '#0C9E7A' },
  tiger: { illustration: tiger, color: '#E8590C' },
  rabbit: { illustration: rabbit, color: '#DB3A84' },
  bear: { illustration: bear, color: '#C77700' },
  cat: { illustration: cat, color: '#5C6BE8' },
  dog: { illustration: dog, color: '#C77700' },
  hedgehog: { illustration: hedgehog, color: '#DB3A84' },
  turtle: {
    illustration: { ...turtle, viewBox: '2 7 28 28' },
    color: '#5C6BE8',
  },
  dolphin: { illustration: dolphin, color: '#9254DE' },
};

export type AvatarName = keyof typeof AVATAR_STYLES;

export const AVATAR_NAMES = Object.keys(AVATAR_STYLES) as AvatarName[];
