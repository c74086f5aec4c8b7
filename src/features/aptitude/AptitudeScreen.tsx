import {useNavigation} from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import CircleParking from 'lucide-react-native/icons/circle-parking';
import Glasses from 'lucide-react-native/icons/glasses';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TEST_NAMES} from '../../domain/aptitude/rounds';
import {Entrance} from '../../shared/animations/Entrance';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {IconBadge} from '../../shared/components/IconBadge';
import {IconParagraph} from '../../shared/components/IconParagraph';
import {ListRow} from '../../shared/components/ListRow';
import {Screen} from '../../shared/components/Screen';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND, type Palette} from '../../shared/theme/palette';
import {usePalette, useStyles} from '../../shared/theme/ThemeContext';
import {Disclaimer} from './Disclaimer';
import {HistoryCard} from './HistoryCard';
import {TEST_ICONS} from './testIcons';

function OverviewCard(): ReactElement {
  const {t} = useTranslation();
  const {accent} = usePalette();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.overview}>
      <View style={styles.heading}>
        <IconBadge icon={Brain} size={64} colors={{text: BRAND.onSolid, tint: accent.fill}} />
        <AppText role="heading" variant="title" isCentered>
          {t('aptitude.intro.headline')}
        </AppText>
        <AppText isCentered>{t('aptitude.intro.message')}</AppText>
      </View>
      <View style={styles.tests}>
        {TEST_NAMES.map(test => (
          <ListRow
            key={test}
            icon={TEST_ICONS[test]}
            tone="accent"
            title={t(`aptitude.${test}.name`)}
            caption={t(`aptitude.${test}.summary`)}
          />
        ))}
      </View>
    </View>
  );
}

export function AptitudeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('aptitude.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('aptitude.intro.start')}
          onPress={() => navigation.navigate('AptitudeCheck')}
        />
      }>
      <Entrance index={0}>
        <OverviewCard />
      </Entrance>
      <Entrance index={1}>
        <Card title={t('aptitude.intro.preparation')}>
          <IconParagraph icon={CircleParking} text={t('aptitude.intro.parked')} />
          <IconParagraph icon={Glasses} text={t('aptitude.intro.glasses')} />
        </Card>
      </Entrance>
      <Entrance index={2}>
        <HistoryCard />
      </Entrance>
      <Disclaimer />
    </Screen>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    overview: {padding: SPACING.md, borderRadius: RADIUS.xl, backgroundColor: palette.accent.tint},
    heading: {alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm, marginBottom: SPACING.xs},
    tests: {
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADIUS.lg,
      backgroundColor: palette.surface,
    },
  });
