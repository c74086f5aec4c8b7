import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isPreciseFix} from '../../domain/location/fixQuality';
import {isStaleFix} from '../../domain/navigation/displayedPosition';
import {usePosition} from '../../services/location/usePosition';
import {useNow} from '../../services/useNow';
import {Button} from '../../shared/components/Button';
import {Screen} from '../../shared/components/Screen';
import {NoPositionView} from './NoPositionView';
import type {PickerProps} from './picker';
import {PositionPreview} from './PositionPreview';

/** Waits for a precise, current fix: any other would save a place where the user is not. */
export function CurrentPositionPicker({title, onBack, onPick}: PickerProps): ReactElement {
  const {t} = useTranslation();
  const {fix, problem} = usePosition();
  const now = useNow();
  if (fix === null || !isPreciseFix(fix) || isStaleFix(fix, now)) {
    return (
      <Screen title={title} onBack={onBack}>
        <NoPositionView problem={problem} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<Button label={t('navigate.new.usePlace')} onPress={() => onPick(fix)} />}>
      <PositionPreview position={fix} />
    </Screen>
  );
}
