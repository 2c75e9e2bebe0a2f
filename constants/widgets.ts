/** Android's widgets by their class names, which other apps can read. */
export const TASK_WIDGET = 'NextTask';
export const TALLY_WIDGET = 'QuickTally';
/** No widget has this name. Kotlin uses it to run the app's JavaScript in the background. */
export const REPLAN_WIDGET = 'Replan';
