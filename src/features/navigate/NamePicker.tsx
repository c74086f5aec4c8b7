import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '../../services/ServicesContext';
import {ListCard} from '../../shared/components/ListRow';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {TextField} from '../../shared/components/TextField';
import {joinFacts} from '../../shared/format/createFormatter';
import {formatArea, formatPlaceName} from './describePlace';
import type {PickerProps} from './picker';
import {PLACE_ICONS} from './placeIcons';

/** Searches the bundled places. Each result names its town, which tells branches of a chain apart. */
export function NamePicker({title, onBack, onPick}: PickerProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const places = useMemo(() => {
    const {gazetteer, location} = services;
    return query === '' ? null : gazetteer.searchByName(query, location.store.getState().lastFix);
  }, [services, query]);
  return (
    <Screen title={title} onBack={onBack}>
      <TextField
        label={t('navigate.new.searchLabel')}
        hint={t('navigate.new.searchHint')}
        value={text}
        autoFocus
        returnKeyType="search"
        onChangeText={setText}
      />
      {places?.length === 0 && (
        <StateView
          icon={SearchX}
          tone="neutral"
          title={t('navigate.new.noMatchTitle')}
          message={t('navigate.new.noMatchMessage')}
        />
      )}
      {places?.map(place => (
        <View key={place.id}>
          <ListCard
            icon={PLACE_ICONS[place.kind]}
            title={formatPlaceName(services, place)}
            caption={joinFacts(t(`navigate.kind.${place.kind}`), formatArea(services, place))}
            onPress={() => onPick(place, formatPlaceName(services, place))}
          />
        </View>
      ))}
    </Screen>
  );
}
