import bicycle from '@iconify-icons/fluent-emoji-flat/bicycle';
import books from '@iconify-icons/fluent-emoji-flat/books';
import classicalBuilding from '@iconify-icons/fluent-emoji-flat/classical-building';
import crescentMoon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import greenApple from '@iconify-icons/fluent-emoji-flat/green-apple';
import personInLotusPosition from '@iconify-icons/fluent-emoji-flat/person-in-lotus-position';
import personMountainBiking from '@iconify-icons/fluent-emoji-flat/person-mountain-biking';
import personRunning from '@iconify-icons/fluent-emoji-flat/person-running';
import personWalking from '@iconify-icons/fluent-emoji-flat/person-walking';
import runningShoe from '@iconify-icons/fluent-emoji-flat/running-shoe';
import sleepingFace from '@iconify-icons/fluent-emoji-flat/sleeping-face';
import sunrise from '@iconify-icons/fluent-emoji-flat/sunrise';
import type { IllustrationSource } from '../../../components/Illustration';
import type { TemplateId } from '../form/templates';

export const TEMPLATE_ILLUSTRATIONS: Record<TemplateId, IllustrationSource> = {
  stepUp: runningShoe,
  marathonMonth: personRunning,
  bikeToWork: bicycle,
  calmWeek: personInLotusPosition,
  bookMonth: books,
  steadySteps: personWalking,
  mindfulMornings: sunrise,
  lightsOut: crescentMoon,
  walkToRome: classicalBuilding,
  grandTour: personMountainBiking,
  sleepQuiz: sleepingFace,
  movementQuiz: greenApple,
};
