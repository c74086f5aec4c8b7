import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../shared/components/Screen';
import {AboutSection} from './AboutSection';
import {AccountSection} from './AccountSection';
import {AlertsSection} from './AlertsSection';
import {ClipsSection} from './ClipsSection';
import {DisplaySection} from './DisplaySection';
import {DrivingSection} from './DrivingSection';
import {FamilySection} from './FamilySection';
import {ProfileSection} from './ProfileSection';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('common.tabs.settings')}>
      <ProfileSection />
      <DrivingSection />
      <AlertsSection />
      <FamilySection />
      <ClipsSection />
      <DisplaySection />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
