import type {Drive} from '../../domain/drive/drive';
import type {LatLng} from '../../domain/geo/coordinates';
import type {Services} from '../../services/createServices';

/** "Urasoe → Ginowan" or "In Naha". Outside the town data, the drive's mode names it. */
export function formatDriveName(
  {gazetteer, getLanguage, t}: Pick<Services, 'gazetteer' | 'getLanguage' | 't'>,
  drive: Drive,
): string {
  function findMunicipality(position: LatLng | null): string | null {
    const address = position && gazetteer.findAddress(position);
    if (address === null) {
      return null;
    }
    return (getLanguage() === 'en' && address.municipalityRomaji) || address.municipality;
  }

  const from = findMunicipality(drive.startPosition);
  const to = findMunicipality(drive.endPosition);
  if (from === null || to === null) {
    return t(`records.name.${drive.mode}`);
  }
  return from === to ? t('records.name.within', {from}) : t('records.name.between', {from, to});
}
