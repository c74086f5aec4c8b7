import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLng} from '../../domain/geo/coordinates';
import {useServices} from '../../services/ServicesContext';

/** The municipality at `position`, in the app's language. Null outside the bundled boundaries. */
export function useTownName(position: LatLng | null): string | null {
  const {gazetteer} = useServices();
  const {i18n} = useTranslation();
  const address = useMemo(() => position && gazetteer.findAddress(position), [gazetteer, position]);
  if (!address) {
    return null;
  }
  return (i18n.language === 'en' && address.municipalityRomaji) || address.municipality;
}
