/** A drawable in android/app/src/main/res. */
export const NOTIFICATION_ICON = 'ic_notification';

export const NOTIFICATION_COLOR = '#1A73E8';
