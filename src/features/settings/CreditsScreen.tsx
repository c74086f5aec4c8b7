import {useNavigation} from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DATA_CREDITS, type DataCredit} from '../../domain/places/dataCredits';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {ListRow} from '../../shared/components/ListRow';
import {Logo} from '../../shared/components/Logo';
import {Screen} from '../../shared/components/Screen';
import {useToast} from '../../shared/dialog/useToast';
import {SPACING} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';

function CreditCard({credit}: {credit: DataCredit}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {getLanguage, urlOpener} = useServices();
  const {showFailure} = useToast();
  const subject = credit.subject[getLanguage()];
  const license = t('credits.license', {license: credit.license});
  const onPress = (): Promise<void> =>
    urlOpener.open(credit.url).catch(() => showFailure(t('credits.openFailed')));
  return (
    <Card
      action={{label: [subject, credit.attribution, license].join(', '), onPress}}
      style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{subject}</AppText>
        <ExternalLink color={palette.primary.text} size={20} />
      </View>
      <AppText variant="caption">{credit.attribution}</AppText>
      <AppText variant="caption" tone="neutral">
        {license}
      </AppText>
    </Card>
  );
}

export function CreditsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {device} = useServices();
  return (
    <Screen title={t('credits.title')} onBack={navigation.goBack}>
      <ListRow
        leading={<Logo size={52} />}
        title={t('common.appName')}
        caption={t('credits.version', {version: device.appVersion})}
      />
      <AppText tone="neutral">{t('credits.intro')}</AppText>
      {DATA_CREDITS.map(credit => (
        <CreditCard key={credit.id} credit={credit} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
