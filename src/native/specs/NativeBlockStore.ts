import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface Entry {
  key: string;
  value: string;
}

export interface Spec extends TurboModule {
  getMaxEntryByteCount(): number;
  isEndToEndEncryptionAvailable(): Promise<boolean>;
  getEntries(): Promise<Entry[]>;
  setEntry(key: string, value: string): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('BlockStore');
