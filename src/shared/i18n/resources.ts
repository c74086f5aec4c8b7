import * as alerts from './messages/alerts';
import * as aptitude from './messages/aptitude';
import * as auth from './messages/auth';
import * as clips from './messages/clips';
import * as common from './messages/common';
import * as credits from './messages/credits';
import * as drive from './messages/drive';
import * as emergency from './messages/emergency';
import * as family from './messages/family';
import * as home from './messages/home';
import * as map from './messages/map';
import * as navigate from './messages/navigate';
import * as permissions from './messages/permissions';
import * as recorder from './messages/recorder';
import * as records from './messages/records';
import * as settings from './messages/settings';
import * as sharing from './messages/sharing';
import * as trophies from './messages/trophies';

export const en = {
  alerts: alerts.en,
  aptitude: aptitude.en,
  auth: auth.en,
  clips: clips.en,
  common: common.en,
  credits: credits.en,
  drive: drive.en,
  emergency: emergency.en,
  family: family.en,
  home: home.en,
  map: map.en,
  navigate: navigate.en,
  permissions: permissions.en,
  recorder: recorder.en,
  records: records.en,
  settings: settings.en,
  sharing: sharing.en,
  trophies: trophies.en,
};

export const ja = {
  alerts: alerts.ja,
  aptitude: aptitude.ja,
  auth: auth.ja,
  clips: clips.ja,
  common: common.ja,
  credits: credits.ja,
  drive: drive.ja,
  emergency: emergency.ja,
  family: family.ja,
  home: home.ja,
  map: map.ja,
  navigate: navigate.ja,
  permissions: permissions.ja,
  recorder: recorder.ja,
  records: records.ja,
  settings: settings.ja,
  sharing: sharing.ja,
  trophies: trophies.ja,
};
