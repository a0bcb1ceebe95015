import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Values from Gradle properties or Xcode build settings. An unset value is empty. */
  getBuildSettings(): {
    apiUrl: string;
    privacyUrl: string;
    sentryDsn: string;
    termsUrl: string;
  };
}

export default TurboModuleRegistry.getEnforcing<Spec>('DawnleafAppConfig');
