import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native/pure';

// The first render of a file also compiles the screens that it opens.
configure({ asyncUtilTimeout: 10_000 });

// Queries notify their observers from a timer, outside any `act` of the test.
notifyManager.setNotifyFunction((notify) => act(notify));
