// A module runs only when first used, and a store must be read before that, or a write would replace
// what the phone holds. So the launch loads them all from here.
import './benefitChangeStore';
import './bookmarkStore';
import './deletionStore';
import './deviceStore';
import './myStoreStore';
import './notificationStore';
import './searchHistoryStore';
import './shownStore';
import './starStore';
import './syncStore';
