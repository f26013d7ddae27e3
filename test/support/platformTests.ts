import { Platform } from 'react-native';

export const testOnAndroid = Platform.OS === 'android' ? test : () => undefined;
export const testOnIos = Platform.OS === 'ios' ? test : () => undefined;
