import type {Translation} from '../Translation';

export const en = {
  attribution: '© OpenStreetMap contributors · MLIT',
  currentPosition: 'Your position',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};

export const ja: Translation<typeof en> = {
  attribution: '© OpenStreetMap contributors・国交省',
  currentPosition: '現在地',
  zoomIn: '地図を拡大',
  zoomOut: '地図を縮小',
};
