import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';

const PHRASES = [
  {id: 'accident', japanese: '交通事故です', reading: 'Kōtsū jiko desu'},
  {id: 'injury', japanese: 'けが人がいます', reading: 'Keganin ga imasu'},
  {
    id: 'interpreter',
    japanese: '英語の通訳をお願いします',
    reading: 'Eigo no tsūyaku o onegai shimasu',
  },
] as const;

/** Japanese phrases for a caller who reads only English. */
export function PhraseCard(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('emergency.phrases.title')}>
      {PHRASES.map(({id, japanese, reading}) => (
        <View key={id}>
          <AppText tone="neutral">{t(`emergency.phrases.${id}`)}</AppText>
          <AppText variant="title" accessibilityLanguage="ja">
            {japanese}
          </AppText>
          <AppText variant="bodyStrong" tone="primary">
            {reading}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
