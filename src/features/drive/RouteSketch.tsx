import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {findClipOfEvent} from '../../domain/clips/clip';
import type {DrivingEvent} from '../../domain/drive/drive';
import {decodePolyline} from '../../domain/geo/polyline';
import {useServices} from '../../services/ServicesContext';
import {Entrance} from '../../shared/animations/Entrance';
import {EVENT_ICONS} from '../../shared/components/eventIcons';
import {useFormatter} from '../../shared/format/useFormatter';
import type {MapMarker} from '../../shared/map/MapMarkerView';
import {MapPanel} from '../../shared/map/MapPanel';

const MAP_HEIGHT = 176;
/** More markers than this hide the route. The breakdown counts every event. */
const MAX_EVENT_MARKER_COUNT = 40;

/** The route with a marker per event. A marker opens the event's clip when there is one. */
export function RouteSketch({driveId}: {driveId: string}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTime} = useFormatter();
  const {drives, clips} = useServices();
  const driveClips = useStore(clips.store).clips.filter(clip => clip.driveId === driveId);
  const {route, events} = useMemo(() => {
    const detail = drives.getDetail(driveId);
    return {route: decodePolyline(detail?.routePolyline ?? ''), events: detail?.events ?? []};
  }, [drives, driveId]);
  if (route.length === 0) {
    return null;
  }

  function createEventMarkers(event: DrivingEvent): MapMarker[] {
    if (event.position === null) {
      return [];
    }
    const clip = findClipOfEvent(driveClips, event);
    const description = `${t(`common.event.${event.type}`)}, ${formatTime(event.at)}`;
    return [
      {
        id: event.id,
        position: event.position,
        tone: 'danger',
        icon: EVENT_ICONS[event.type],
        accessibilityLabel: clip ? t('drive.result.playClip', {description}) : description,
        onPress: clip ? () => navigation.navigate('ClipPlayer', {clipId: clip.id}) : undefined,
      },
    ];
  }

  const markers: MapMarker[] = [
    ...events.slice(0, MAX_EVENT_MARKER_COUNT).flatMap(createEventMarkers),
    {
      id: 'start',
      position: route[0],
      tone: 'success',
      label: t('drive.result.startMark'),
      accessibilityLabel: t('drive.result.start'),
    },
    {
      id: 'end',
      position: route[route.length - 1],
      tone: 'neutral',
      label: t('drive.result.endMark'),
      accessibilityLabel: t('drive.result.end'),
    },
  ];
  return (
    <Entrance index={1}>
      <MapPanel
        accessibilityLabel={t('drive.result.route')}
        height={MAP_HEIGHT}
        route={route}
        markers={markers}
      />
    </Entrance>
  );
}
