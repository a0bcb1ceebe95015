import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type PlatformRegistration = {
  /** APNs device token in hexadecimal, or Firebase installation ID. */
  token: string;
  isSandbox: boolean;
};

export interface Spec extends TurboModule {
  /**
   * The token arrives through `onRegistration`. Resolves to false if FCM is not
   * configured or not reachable.
   */
  requestRegistration(): Promise<boolean>;
  /** Stops the display of pushes at once, even without a network. */
  unregisterDevice(): Promise<void>;
  readonly onRegistration: CodegenTypes.EventEmitter<PlatformRegistration>;
  /** iOS only. On Android, `MainActivity` converts a tap to a link. */
  readonly onPushTap: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DawnleafPush');
