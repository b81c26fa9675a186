/** From Android 14, a reminder can be an hour late until the user allows exact alarms in system settings. */
export interface ExactAlarmService {
  /** Neither React Native nor Expo can read the permission itself. */
  hasOpenedSettings(): Promise<boolean>;
  openSettings(): Promise<void>;
}
