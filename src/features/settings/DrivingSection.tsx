import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DRIVE_MODES} from '../../domain/drive/drive';
import {Card} from '../../shared/components/Card';
import {ChoiceSetting} from './ChoiceSetting';
import {useSetting} from './useSetting';

export function DrivingSection(): ReactElement {
  const {t} = useTranslation();
  const [defaultMode, setDefaultMode] = useSetting('defaultMode');
  return (
    <Card title={t('settings.driving.title')}>
      <ChoiceSetting
        title={t('settings.driving.defaultMode')}
        caption={t('settings.driving.defaultModeCaption')}
        options={DRIVE_MODES.map(mode => ({value: mode, label: t(`common.mode.${mode}`)}))}
        selectedValue={defaultMode}
        onSelect={setDefaultMode}
      />
    </Card>
  );
}
