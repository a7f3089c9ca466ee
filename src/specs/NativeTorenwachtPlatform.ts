import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Codegen turns this into the base classes of the Android and iOS modules. */
export interface Spec extends TurboModule {
  /** Returns the server's address, from the build configuration. */
  getApiUrl(): string;
  /** Returns an empty string in a build without a Mapbox token. */
  getMapboxToken(): string;
  /** Returns a lower-case version 4 UUID from a secure random source. */
  createUuid(): string;

  /**
   * Registers with APNs or FCM and resolves with the push token, or with null
   * when this build or device has no push channel.
   */
  registerForPush(): Promise<string | null>;
  /** Resolves with the iOS time-sensitive setting; always false on Android. */
  isTimeSensitiveEnabled(): Promise<boolean>;
  /**
   * Removes and returns the data of the last tapped notification, or null.
   * Taps on notifications that Notifee displayed are not included.
   */
  takeOpenedPush(): Promise<CodegenTypes.UnsafeObject | null>;

  /** Emitted after each registration, also when the token is unchanged. */
  readonly onPushToken: CodegenTypes.EventEmitter<string>;
  readonly onPushReceived: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
  /** Emitted when `takeOpenedPush` has a new value. */
  readonly onPushOpened: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TorenwachtPlatform');
