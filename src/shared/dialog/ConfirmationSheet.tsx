import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {IconBadge} from '../components/IconBadge';
import {SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';

export interface Confirmation {
  icon: LucideIcon;
  /** `danger` marks a destructive action. */
  tone?: Tone;
  title: string;
  message?: string;
  /** Shown below `message`. */
  content?: ReactNode;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button, for a notice. */
  cancelLabel?: string | null;
}

export function ConfirmationSheet({
  icon,
  tone = 'primary',
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  onAnswer,
}: Confirmation & {onAnswer: (isConfirmed: boolean) => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <IconBadge icon={icon} tone={tone} size={56} />
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message !== undefined && <AppText>{message}</AppText>}
      {content}
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
        style={styles.confirmButton}
      />
      {cancelLabel !== null && (
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="link"
          onPress={() => onAnswer(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  confirmButton: {marginTop: SPACING.sm},
});
