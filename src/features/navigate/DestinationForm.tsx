import House from 'lucide-react-native/icons/house';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {LatLng} from '../../domain/geo/coordinates';
import type {LabelFields} from '../../domain/navigation/destination';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {Screen} from '../../shared/components/Screen';
import {SwitchRow} from '../../shared/components/SwitchRow';
import {LabelField} from './LabelField';
import {PositionPreview} from './PositionPreview';

interface DestinationFormProps {
  title: string;
  position: LatLng;
  control: Control<LabelFields>;
  isHome: boolean;
  onChangeIsHome: (isHome: boolean) => void;
  onBack: () => void;
  onSubmit: () => void;
}

/** The field comes before the map, so that the keyboard never covers it. */
export function DestinationForm({
  title,
  position,
  control,
  isHome,
  onChangeIsHome,
  onBack,
  onSubmit,
}: DestinationFormProps): ReactElement {
  const {t} = useTranslation();
  const currentHome = useStore(useServices().destinations.store, state =>
    state.destinations.find(destination => destination.isHome),
  );
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<Button label={t('common.save')} onPress={onSubmit} />}>
      <Card>
        <LabelField control={control} onSubmit={onSubmit} />
        <SwitchRow
          icon={House}
          tone="success"
          title={t('navigate.edit.setHome')}
          caption={
            currentHome && isHome
              ? t('navigate.new.replacesHome', {label: currentHome.label})
              : t('navigate.new.homeCaption')
          }
          isOn={isHome}
          onChange={onChangeIsHome}
        />
      </Card>
      <PositionPreview position={position} />
    </Screen>
  );
}
