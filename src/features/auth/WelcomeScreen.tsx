import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {type AccountRequest, useAccountRequest} from '../../services/account/useAccountRequest';
import {useServices} from '../../services/ServicesContext';
import {Entrance} from '../../shared/animations/Entrance';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {Chip} from '../../shared/components/Chip';
import {EmergencyChip} from '../../shared/components/EmergencyChip';
import {Logo} from '../../shared/components/Logo';
import {SafetyNotice} from '../../shared/components/SafetyNotice';
import {Screen} from '../../shared/components/Screen';
import {SPACING} from '../../shared/theme/metrics';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {WelcomeWave} from './WelcomeWave';

function SignInActions({request}: {request: AccountRequest}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  const {isPending, failure, run} = request;
  return (
    <View style={styles.actions}>
      {failure && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('auth.welcome.failureTitle')}
          message={t(`auth.failure.${failure}`)}
        />
      )}
      <Button
        label={t(isPending ? 'auth.welcome.signingIn' : 'auth.welcome.signIn')}
        isBusy={isPending}
        onPress={() => run(() => account.signIn())}
      />
      <Button
        label={t('auth.welcome.transfer')}
        variant="link"
        onPress={() => navigation.navigate('TransferIn')}
      />
    </View>
  );
}

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const request = useAccountRequest();
  const actions = <SignInActions request={request} />;
  // With large text, a fixed footer would leave no room for the notice.
  const isCompact = useCompactLayout();
  return (
    <View style={styles.fill}>
      <Screen footer={!isCompact && actions}>
        <View style={styles.links}>
          <Chip
            icon={ShieldCheck}
            tone="neutral"
            label={t('auth.welcome.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <EmergencyChip />
        </View>
        <Entrance index={0} style={styles.brand}>
          <Logo size={96} />
          <AppText
            role="heading"
            variant={isCompact ? 'figure' : 'display'}
            isCentered
            style={styles.appName}>
            {t('common.appName')}
          </AppText>
          <AppText variant="heading" tone="primary" isCentered>
            {t('common.tagline')}
          </AppText>
          <AppText variant="caption" tone="neutral" isCentered>
            {t('auth.welcome.free')}
          </AppText>
        </Entrance>
        <Entrance index={1}>
          <SafetyNotice />
        </Entrance>
        {isCompact && actions}
      </Screen>
      <WelcomeWave />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  brand: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs},
  appName: {marginTop: SPACING.sm},
  actions: {gap: SPACING.sm, paddingBottom: SPACING.lg},
});
