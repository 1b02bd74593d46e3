import { Platform } from 'react-native';

const pageOrigin = Platform.OS === 'web' ? window.location.origin : '';
const configured = process.env.EXPO_PUBLIC_API_URL;

/** Empty in a phone build that was not told where its server is. */
export const API_URL = (configured?.trim() || pageOrigin).replace(/\/+$/, '');
