import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { Card } from '../../components/Card';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useRuntime } from '../../hooks/runtime';
import { useAppSelector } from '../../hooks/store';
import type { Preferences } from '../../store/preferencesSlice';
import { savePreferences } from '../../store/preferencesStorage';
import { ACCENTS, THEME_MODES } from '../../themes/palettes';
import { AccentSwatch } from './components/AccentSwatch';

const MODE_ICONS = { light: Sun, dark: Moon, system: Smartphone };

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'appearance' });
  const { services, store } = useRuntime();
  const preferences = useAppSelector(state => state.preferences);

  function changePreferences(changes: Partial<Preferences>): void {
    savePreferences(store, services.storage, changes).catch(error =>
      showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <Screen header={<Header title={t('title')} />}>
      <Card title={t('mode')}>
        <ChoiceGroup
          label={t('mode')}
          choices={THEME_MODES.map(mode => ({
            value: mode,
            title: t(`modes.${mode}`),
            subtitle: mode === 'system' ? t('systemHint') : undefined,
            icon: MODE_ICONS[mode],
          }))}
          value={preferences.colorMode}
          onChange={colorMode => changePreferences({ colorMode })}
        />
      </Card>
      <Card title={t('accent')}>
        <View
          role="radiogroup"
          aria-label={t('accent')}
          className="flex-row flex-wrap gap-2"
        >
          {ACCENTS.map(accent => (
            <AccentSwatch
              key={accent}
              accent={accent}
              label={t(`accents.${accent}`)}
              isSelected={accent === preferences.accent}
              onPress={() => changePreferences({ accent })}
            />
          ))}
        </View>
      </Card>
    </Screen>
  );
}
