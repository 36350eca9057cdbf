import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

export const keyValueStorage: KeyValueStorage = AsyncStorage;
