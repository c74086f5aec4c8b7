import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';

/** A longer number does not fit on one line in the largest text. */
const MAX_SHORT_NUMBER_LENGTH = 5;

interface ManualDialSheetProps {
  phoneNumber: string;
  onCopy: () => void;
  onClose: () => void;
}

/** Stays open after Copy, so that the number can still be read. */
export function ManualDialSheet({
  phoneNumber,
  onCopy,
  onClose,
}: ManualDialSheetProps): ReactElement {
  const {t} = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <>
      <AppText role="heading" variant="title">
        {t('emergency.manualDial.title')}
      </AppText>
      <Card tone="primary">
        <AppText
          variant={phoneNumber.length > MAX_SHORT_NUMBER_LENGTH ? 'display' : 'timer'}
          maxFontSizeMultiplier={1}
          isCentered>
          {phoneNumber}
        </AppText>
      </Card>
      <AppText>{t('emergency.manualDial.message')}</AppText>
      <Button
        label={t(isCopied ? 'common.copied' : 'common.copy')}
        icon={isCopied ? Check : Copy}
        onPress={() => {
          onCopy();
          setIsCopied(true);
        }}
      />
      <Button label={t('common.close')} variant="link" onPress={onClose} />
    </>
  );
}
