import type {TFunction} from 'i18next';
import moment from 'moment';
import 'moment/locale/ja';
import {getScoreBand} from '../../domain/drive/scoring';
import {MINUTE_MS, SECOND_MS} from '../../domain/units';

/** Times are epoch milliseconds and are shown in the phone's time zone. */
export interface Formatter {
  /** "16:20" */
  formatTime(time: number): string;
  /** "5 Jan" */
  formatShortDate(time: number): string;
  /** "5 Jan 2027" */
  formatFullDate(time: number): string;
  /** "M" */
  formatWeekdayInitial(time: number): string;
  /** "Friday, 8 January", with the year when it is not that of `now`. */
  formatLongDate(time: number, now: number): string;
  /** "Today", "Yesterday", or the short or long date. */
  formatDay(time: number, now: number, style?: 'short' | 'long'): string;
  /** "28 days ago" */
  formatAge(time: number, now: number): string;
  /** "1 h 5 min" */
  formatDuration(durationMs: number): string;
  formatVerdict(score: number | null): string;
  formatWeeklyTrend(averageScore: number, scoreChange: number | null): string;
}

export function createFormatter(t: TFunction, language: string): Formatter {
  const toMoment = (time: number): moment.Moment => moment(time).locale(language);
  const formatShortDate = (time: number): string =>
    toMoment(time).format(t('common.date.shortFormat'));
  const formatFullDate = (time: number): string =>
    toMoment(time).format(t('common.date.fullFormat'));

  function formatLongDate(time: number, now: number): string {
    const isThisYear = moment(time).isSame(now, 'year');
    return toMoment(time).format(
      t(isThisYear ? 'common.date.weekdayFormat' : 'common.date.weekdayYearFormat'),
    );
  }

  return {
    formatTime: time => toMoment(time).format('HH:mm'),
    formatShortDate,
    formatFullDate,
    formatWeekdayInitial: time => toMoment(time).format('dd').charAt(0),
    formatLongDate,
    formatDay(time, now, style = 'short') {
      const dayCount = moment(now).startOf('day').diff(moment(time).startOf('day'), 'days');
      if (dayCount === 0 || dayCount === 1) {
        return t(dayCount === 0 ? 'common.date.today' : 'common.date.yesterday');
      }
      if (style === 'long') {
        return formatLongDate(time, now);
      }
      return moment(time).isSame(now, 'year') ? formatShortDate(time) : formatFullDate(time);
    },
    // By default moment calls 26 days "a month".
    formatAge: (time, now) =>
      moment
        .duration(Math.min(time - now, -1))
        .locale(language)
        .humanize(true, {d: 60}),
    formatDuration(durationMs) {
      const totalMinutes = Math.round(durationMs / MINUTE_MS);
      const parts = {hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60};
      return parts.hours > 0
        ? t('common.duration.hours', parts)
        : t('common.duration.minutes', parts);
    },
    formatVerdict: score => t(`common.score.${score === null ? 'notScored' : getScoreBand(score)}`),
    formatWeeklyTrend(averageScore, scoreChange) {
      if (!scoreChange) {
        return t('common.trend.steady', {averageScore});
      }
      const values = {averageScore, change: Math.abs(scoreChange)};
      return t(scoreChange > 0 ? 'common.trend.up' : 'common.trend.down', values);
    },
  };
}

/** "5.0 km" */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(1)}\u00A0km`;
}

/** "12:48", or "1:02:05" from an hour. */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(durationMs, 0) / SECOND_MS);
  const pad = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = pad(totalSeconds % 60);
  return hours > 0 ? `${hours}:${pad(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Joins the facts of a caption. */
export function joinFacts(...facts: string[]): string {
  return facts.join(' · ');
}
