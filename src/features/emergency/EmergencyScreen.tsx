import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PHONE_FIELD_NAMES} from '../../services/account/profileStore';
import {Grid} from '../../shared/components/Grid';
import {Screen} from '../../shared/components/Screen';
import {SPACING} from '../../shared/theme/metrics';
import {ContactButton} from './ContactButton';
import {EmergencyCallButton} from './EmergencyCallButton';
import {Guide} from './Guide';
import {PhraseCard} from './PhraseCard';
import {PositionPanel} from './PositionPanel';

/** Needs no account, network or permission, and nothing on it animates in. */
export function EmergencyScreen(): ReactElement {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('emergency.title')} onBack={navigation.goBack}>
      <Grid columnCount={2}>
        <EmergencyCallButton line="ambulance" />
        <EmergencyCallButton line="police" />
      </Grid>
      <Grid columnCount={3} gap={SPACING.sm}>
        {PHONE_FIELD_NAMES.map(field => (
          <ContactButton key={field} field={field} />
        ))}
      </Grid>
      <PositionPanel />
      <Guide />
      {i18n.language === 'en' && <PhraseCard />}
    </Screen>
  );
}
