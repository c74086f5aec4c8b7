import SaveOff from 'lucide-react-native/icons/save-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AptitudeResult} from '../../domain/aptitude/aptitudeResult';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {Screen} from '../../shared/components/Screen';
import {ResultCards} from './ResultCards';

interface UnsavedResultProps {
  result: AptitudeResult;
  onRetry: () => void;
  onClose: () => void;
}

export function UnsavedResult({result, onRetry, onClose}: UnsavedResultProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('aptitude.result.title')}
      onClose={onClose}
      footer={<Button label={t('aptitude.unsaved.retry')} onPress={onRetry} />}>
      <Banner
        icon={SaveOff}
        tone="danger"
        title={t('aptitude.unsaved.title')}
        message={t('common.saveFailed')}
      />
      <ResultCards result={result} />
    </Screen>
  );
}
