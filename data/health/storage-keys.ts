export const HEALTH_KEY_PREFIX = "health/";

/**
 * True once the user has started the import on this iPhone. iOS grants access to the app and not to
 * an account, so without it, signing in on a friend's iPhone would import the friend's workouts.
 */
export const IS_AUTHORIZED_KEY = `${HEALTH_KEY_PREFIX}is-authorized`;

/** Stored for each device, because another iPhone's Health store can hold other workouts. */
export const SEEN_WORKOUTS_KEY = `${HEALTH_KEY_PREFIX}seen-workouts`;
