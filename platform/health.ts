import { Linking, NativeModules, Platform } from "react-native";

/** Read access to the workouts in Apple Health. */
export interface HealthSource {
  /**
   * Shows the permission sheet if the user has not answered it. Resolves to false only when the
   * request fails: iOS presents a denied read permission as an empty store.
   */
  requestAuthorization: () => Promise<boolean>;
  /** Returns the workouts of every sport that start between the timestamps, unvalidated. */
  listWorkouts: (from: string, to: string) => Promise<unknown[]>;
  openSettings: () => Promise<void>;
}

type NativeCallback<Result> = (error: unknown, result: Result) => void;

/** The package's own types do not match what getSamples returns for workouts. */
interface AppleHealthKitModule {
  initHealthKit: (
    options: { permissions: { read: string[]; write: string[] } },
    callback: NativeCallback<unknown>,
  ) => void;
  getSamples: (
    options: { type: string; startDate: string; endDate: string },
    callback: NativeCallback<unknown[]>,
  ) => void;
}

export function createHealthSource(): HealthSource | null {
  if (Platform.OS !== "ios") return null;
  // react-native-health's index copies the module's own properties, which omits every method in
  // bridgeless mode, so the native module is called directly.
  const healthKit = NativeModules.AppleHealthKit as AppleHealthKitModule;

  return {
    requestAuthorization: () =>
      new Promise((resolve) =>
        healthKit.initHealthKit({ permissions: { read: ["Workout"], write: [] } }, (error) =>
          resolve(!error),
        ),
      ),
    listWorkouts: (startDate, endDate) =>
      new Promise((resolve, reject) =>
        healthKit.getSamples({ type: "Workout", startDate, endDate }, (error, workouts) =>
          error ? reject(new Error("getSamples failed", { cause: error })) : resolve(workouts),
        ),
      ),
    openSettings: () => Linking.openSettings(),
  };
}
