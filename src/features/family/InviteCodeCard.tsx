import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Invite} from '../../services/family/InviteCodes';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {Grid} from '../../shared/components/Grid';
import {useToast} from '../../shared/dialog/useToast';
import {useFormatter} from '../../shared/format/useFormatter';
import {CODE_CELL_GAP, CodeCell} from './CodeCell';

export function InviteCodeCard({code, expiresAt}: Invite): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate, formatTime} = useFormatter();
  const {showFailure, showSuccess} = useToast();
  const {clipboard, shareSheet} = useServices();
  const characters = code.split('');
  const expiry = {date: formatShortDate(expiresAt), time: formatTime(expiresAt)};

  function copyCode(): void {
    clipboard.setString(code);
    showSuccess(t('common.copied'));
  }

  function shareCode(): void {
    shareSheet
      .shareText(t('family.invite.shareText', {code, ...expiry}))
      .catch(() => showFailure(t('family.invite.shareFailed')));
  }

  return (
    <Card title={t('family.invite.codeTitle')}>
      <View
        accessible
        role="img"
        aria-label={t('family.invite.codeLabel', {characters: characters.join(' ')})}
        style={styles.code}>
        {characters.map((character, index) => (
          <CodeCell key={index}>{character}</CodeCell>
        ))}
      </View>
      <AppText tone="neutral" isCentered>
        {t('family.invite.expiry', expiry)}
      </AppText>
      <Grid columnCount={2}>
        <Button label={t('common.copy')} variant="tinted" icon={Copy} onPress={copyCode} />
        <Button label={t('family.invite.share')} icon={Share2} onPress={shareCode} />
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: {flexDirection: 'row', gap: CODE_CELL_GAP},
});
