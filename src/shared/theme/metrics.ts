export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24} as const;

export const RADIUS = {sm: 8, md: 12, lg: 16, xl: 20, pill: 999} as const;

export const TOUCH_TARGET = 48;

/** For the drive screen, 119 and 110. */
export const LARGE_TOUCH_TARGET = 72;

/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;
