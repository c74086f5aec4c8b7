import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

export function SectionLabel({children}: {children: string}): ReactElement {
  const isJapanese = useTranslation().i18n.language === 'ja';
  return (
    <AppText role="heading" variant="label" tone="neutral" style={isJapanese && styles.japanese}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Japanese has no capitals, so upper-casing would only alter units such as "km".
  japanese: {textTransform: 'none'},
});
