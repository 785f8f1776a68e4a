import { zodResolver } from '@hookform/resolvers/zod';
import gameDie from '@iconify-icons/fluent-emoji-flat/game-die';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Draw } from '../../../api/prizes';
import { Button } from '../../../components/Button';
import { IntroCard } from '../../../components/IntroCard';
import { MutationConfirmSheet } from '../../../components/MutationConfirmSheet';
import type { SheetControlProps } from '../../../components/Sheet';
import { FormTextField } from '../../../components/TextField';
import { useSheetTarget } from '../../../components/useSheetTarget';
import { useDrawWinnersMutation } from '../../../hooks/prizes';
import { createIntegerSchema } from '../../../i18n/schemas';
import { toCountOptions } from '../../../i18n/countOptions';

const MAX_WINNER_COUNT = 100;

function ConfirmDrawSheet({
  draw,
  ...sheetProps
}: SheetControlProps & { draw: Draw }): ReactElement {
  const { t } = useTranslation('prizes');
  const mutation = useDrawWinnersMutation();
  return (
    <MutationConfirmSheet
      {...sheetProps}
      title={t('draw.confirmTitle', toCountOptions(draw.winnerCount))}
      message={t('draw.confirmMessage')}
      confirmLabel={t('draw.confirm')}
      mutation={mutation}
      variables={draw}
      successMessage={t('draw.done')}
    />
  );
}

export function DrawCard({
  challengeId,
  challengeTitle,
  candidateCount,
}: {
  challengeId: string;
  challengeTitle: string;
  candidateCount: number;
}): ReactElement {
  const { t } = useTranslation('prizes');
  const confirmation = useSheetTarget<Draw>();
  const winnerCountSchema = createIntegerSchema({
    min: 1,
    max: Math.min(candidateCount, MAX_WINNER_COUNT),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { winnerCount: '1' },
    resolver: zodResolver(z.object({ winnerCount: winnerCountSchema })),
  });
  const requestDraw = handleSubmit(({ winnerCount }) =>
    confirmation.open({ challengeId, winnerCount }),
  );
  return (
    <>
      {candidateCount === 0 ? (
        <IntroCard
          illustration={gameDie}
          title={t('draw.noCandidates')}
          message={t('draw.noCandidatesMessage')}
        />
      ) : (
        <IntroCard
          illustration={gameDie}
          title={t('draw.candidates', toCountOptions(candidateCount))}
          message={t('draw.candidatesMessage', { title: challengeTitle })}
        >
          <FormTextField
            control={control}
            name="winnerCount"
            label={t('draw.winnerCount')}
            inputMode="numeric"
          />
          <Button label={t('draw.action')} icon={Dices} onPress={requestDraw} />
        </IntroCard>
      )}
      {confirmation.render((draw, sheet) => (
        <ConfirmDrawSheet {...sheet} draw={draw} />
      ))}
    </>
  );
}
