import ListX from 'lucide-react-native/icons/list-x';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {MAX_DESTINATION_COUNT} from '../../domain/navigation/destination';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {ListCard} from '../../shared/components/ListRow';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {PICKER_METHODS, type PickerMethod} from './picker';

const APPEARANCES = {
  current: {icon: LocateFixed, tone: 'primary'},
  pin: {icon: MapPinned, tone: 'success'},
  search: {icon: Search, tone: 'accent'},
} as const;

interface MethodMenuProps {
  title: string;
  onBack: () => void;
  onSelect: (method: PickerMethod) => void;
}

/** The ways to choose a place, or the notice that the list is full. */
export function MethodMenu({title, onBack, onSelect}: MethodMenuProps): ReactElement {
  const {t} = useTranslation();
  const savedCount = useStore(useServices().destinations.store, state => state.destinations.length);
  const counts = {savedCount, maxCount: MAX_DESTINATION_COUNT};
  if (savedCount >= MAX_DESTINATION_COUNT) {
    return (
      <Screen title={title} onBack={onBack}>
        <StateView
          icon={ListX}
          tone="warning"
          title={t('navigate.new.fullTitle')}
          message={t('navigate.new.fullMessage', counts)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} onBack={onBack}>
      <AppText>{t('navigate.new.question')}</AppText>
      {PICKER_METHODS.map(method => (
        <View key={method}>
          <ListCard
            {...APPEARANCES[method]}
            title={t(`navigate.new.method.${method}.title`)}
            caption={t(`navigate.new.method.${method}.caption`)}
            onPress={() => onSelect(method)}
          />
        </View>
      ))}
      <AppText variant="caption" tone="neutral">
        {t('navigate.new.count', counts)}
      </AppText>
    </Screen>
  );
}
