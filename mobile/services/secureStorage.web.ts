// A browser has no keychain.
export { phoneStorage as secureStorage } from './phoneStorage';
