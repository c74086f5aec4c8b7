import type {Drive} from '../../domain/drive/drive';
import type {Services} from '../../services/createServices';
import {findMunicipalityName} from '../../services/places/findMunicipalityName';

/** "Urasoe → Ginowan" or "In Naha". Outside the town data, the drive's mode names it. */
export function formatDriveName(
  services: Pick<Services, 'gazetteer' | 'getLanguage' | 't'>,
  drive: Drive,
): string {
  const {t} = services;
  const from = findMunicipalityName(services, drive.startPosition);
  const to = findMunicipalityName(services, drive.endPosition);
  if (from === null || to === null) {
    return t(`records.name.${drive.mode}`);
  }
  return from === to ? t('records.name.within', {from}) : t('records.name.between', {from, to});
}
