// Compiling the iOS and Android bundles catches imports that only a browser accepts.
import { exportForPhones } from './expo.mjs';

exportForPhones('.cache/phones');
