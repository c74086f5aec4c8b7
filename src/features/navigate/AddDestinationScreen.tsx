import {zodResolver} from '@hookform/resolvers/zod';
import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BackHandler} from 'react-native';
import type {LatLng} from '../../domain/geo/coordinates';
import {labelFormSchema} from '../../domain/navigation/destination';
import {useServices} from '../../services/ServicesContext';
import {useDiscardPrompt} from '../../shared/dialog/useDiscardPrompt';
import {useToast} from '../../shared/dialog/useToast';
import {CurrentPositionPicker} from './CurrentPositionPicker';
import {DestinationForm} from './DestinationForm';
import {MethodMenu} from './MethodMenu';
import {NamePicker} from './NamePicker';
import type {PickerMethod} from './picker';
import {PinPicker} from './PinPicker';

const PICKERS = {current: CurrentPositionPicker, pin: PinPicker, search: NamePicker};

interface AddDestinationScreenProps {
  route: {params?: {isHome?: boolean}};
}

/** Three steps: how to choose the place, the place, and its name. A typed name outlives Back. */
export function AddDestinationScreen({route}: AddDestinationScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {destinations} = useServices();
  const {showSuccess, trySave} = useToast();
  const [method, setMethod] = useState<PickerMethod | null>(null);
  const [position, setPosition] = useState<LatLng | null>(null);
  const [isHome, setIsHome] = useState(route.params?.isHome ?? false);
  const form = useForm({resolver: zodResolver(labelFormSchema), defaultValues: {label: ''}});
  const {isDirty} = form.formState;
  const markSaved = useDiscardPrompt(isDirty);
  // A second tap on Save can arrive while the screen is closing.
  const isSaved = useRef(false);
  const title = t(route.params?.isHome ? 'navigate.new.homeTitle' : 'navigate.new.title');

  const goToPreviousStep = useCallback(
    () => (position === null ? setMethod(null) : setPosition(null)),
    [position],
  );

  // Android's back button does what the back arrow does.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        goToPreviousStep();
        return method !== null;
      });
      return () => subscription.remove();
    }, [goToPreviousStep, method]),
  );

  function pickPosition(pickedPosition: LatLng, placeName = ''): void {
    if (!isDirty) {
      form.reset({label: isHome ? t('navigate.homeLabel') : placeName});
    }
    setPosition(pickedPosition);
  }

  function saveDestination({lat, lng}: LatLng, label: string): void {
    if (!isSaved.current && trySave(() => destinations.add({label, lat, lng, isHome}))) {
      isSaved.current = true;
      markSaved();
      showSuccess(t('navigate.new.saved'));
      navigation.goBack();
    }
  }

  if (method === null) {
    return <MethodMenu title={title} onBack={navigation.goBack} onSelect={setMethod} />;
  }
  if (position === null) {
    const Picker = PICKERS[method];
    return (
      <Picker
        title={t(`navigate.new.method.${method}.title`)}
        onBack={goToPreviousStep}
        onPick={pickPosition}
      />
    );
  }
  return (
    <DestinationForm
      title={title}
      position={position}
      control={form.control}
      isHome={isHome}
      onChangeIsHome={setIsHome}
      onBack={goToPreviousStep}
      onSubmit={() => form.handleSubmit(({label}) => saveDestination(position, label))()}
    />
  );
}
