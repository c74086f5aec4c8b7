import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLng} from '../../domain/geo/coordinates';
import {createDirectionsUrl, createSearchUrl} from '../../domain/navigation/googleMapsUrls';
import {useServices} from '../../services/ServicesContext';
import type {PromptOutcome} from '../../shared/dialog/usePermissionPrompt';
import {useToast} from '../../shared/dialog/useToast';

interface GoogleMaps {
  /**
   * With "Score this trip" on, it first offers a drive. Directions open whether or not one starts,
   * unless the user has left for the system settings.
   */
  openDirections(destination: LatLng): Promise<void>;
  openSearch(query: string): Promise<void>;
}

export function useGoogleMaps(startScoredTrip: () => Promise<PromptOutcome>): GoogleMaps {
  const {t} = useTranslation();
  const {settings, urlOpener} = useServices();
  const {showFailure} = useToast();
  const isOpening = useRef(false);

  function openUrl(url: string): Promise<void> {
    return urlOpener.open(url).catch(() => showFailure(t('navigate.openFailed')));
  }

  async function openDirections(destination: LatLng): Promise<void> {
    if (isOpening.current) {
      return;
    }
    isOpening.current = true;
    let outcome: PromptOutcome | undefined;
    try {
      // Android starts the drive's foreground service only while this app is in front.
      if (settings.getState().scoresNavigatedTrips) {
        outcome = await startScoredTrip();
      }
    } finally {
      if (outcome !== 'openedSettings') {
        await openUrl(createDirectionsUrl(destination));
      }
      isOpening.current = false;
    }
  }

  return {openDirections, openSearch: query => openUrl(createSearchUrl(query))};
}
