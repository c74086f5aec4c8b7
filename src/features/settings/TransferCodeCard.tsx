import Copy from 'lucide-react-native/icons/copy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {useToast} from '../../shared/dialog/useToast';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import type {Palette} from '../../shared/theme/palette';
import {useStyles} from '../../shared/theme/ThemeContext';

export function TransferCodeCard({code}: {code: string}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {clipboard} = useServices();
  const {showSuccess} = useToast();
  const groups = code.match(/.{4}/g) ?? [];

  function copyCode(): void {
    clipboard.setString(groups.join('-'));
    showSuccess(t('common.copied'));
  }

  return (
    <Card title={t('settings.transferOut.codeTitle')}>
      <View style={styles.code}>
        {/* The label makes a screen reader spell the code. */}
        <AppText
          aria-label={[...code].join(' ')}
          variant="figure"
          tone="primary"
          isCentered
          style={styles.characters}>
          {`${groups.slice(0, 2).join('-')}\n${groups.slice(2).join('-')}`}
        </AppText>
      </View>
      <AppText>{t('settings.transferOut.codeNote')}</AppText>
      <Button icon={Copy} label={t('common.copy')} variant="outline" onPress={copyCode} />
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    code: {
      paddingVertical: SPACING.lg,
      borderRadius: RADIUS.md,
      backgroundColor: palette.primary.tint,
    },
    characters: {letterSpacing: 3, lineHeight: 40},
  });
