import type { ReactElement, ReactNode } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { PictureRadio } from '../../../components/PictureRadio';
import { FormTextField } from '../../../components/TextField';
import { createTextSchema } from '../../../i18n/schemas';
import { AVATAR_NAMES, type AvatarName } from '../../../themes/avatars';

export const identitySchema = z.object({
  alias: createTextSchema({ min: 2, max: 24 }),
  avatar: z.enum(AVATAR_NAMES),
});

type Identity = z.infer<typeof identitySchema>;

interface IdentityFieldsProps<Values extends Identity> {
  control: Control<Values>;
  /** Further fields, shown below the alias. */
  children?: ReactNode;
}

/** The alias and avatar that colleagues see. */
export function IdentityFields<Values extends Identity>({
  control,
  children,
}: IdentityFieldsProps<Values>): ReactElement {
  const { t } = useTranslation('profile');
  const avatar = useController({
    control,
    name: 'avatar' as Path<Values>,
  }).field;
  return (
    <>
      <Card>
        <View className="items-center">
          <Avatar name={avatar.value as AvatarName} size={80} />
        </View>
        <FormTextField
          control={control}
          name={'alias' as Path<Values>}
          label={t('identity.alias')}
          hint={t('identity.aliasHint')}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {children}
      </Card>
      <Card title={t('identity.avatar')}>
        <View
          role="radiogroup"
          aria-label={t('identity.avatar')}
          className="flex-row flex-wrap gap-y-1"
        >
          {AVATAR_NAMES.map(name => (
            <PictureRadio
              key={name}
              label={t(`avatars.${name}`)}
              isLabelHidden
              isSelected={name === avatar.value}
              onPress={() => avatar.onChange(name)}
              className="w-1/4"
              borderClassName="rounded-full"
            >
              <Avatar name={name} size={52} />
            </PictureRadio>
          ))}
        </View>
      </Card>
    </>
  );
}
