import 'expo-router/entry';
import './locales/i18n';
// The system can start the background task with no screen, so the API client is connected from here too.
import './hooks/useLaunch';
import './services/newsTask';
import './services/startAddress';
