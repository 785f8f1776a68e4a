import clappingHands from '@iconify-icons/fluent-emoji-flat/clapping-hands';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import flexedBiceps from '@iconify-icons/fluent-emoji-flat/flexed-biceps';
import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import redHeart from '@iconify-icons/fluent-emoji-flat/red-heart';
import type { Schema } from '../api/types';

export const REACTION_ILLUSTRATIONS = {
  clap: clappingHands,
  fire,
  muscle: flexedBiceps,
  heart: redHeart,
  party: partyPopper,
} satisfies Record<Schema<'Reaction'>, unknown>;

export const REACTIONS = Object.keys(
  REACTION_ILLUSTRATIONS,
) as Schema<'Reaction'>[];
