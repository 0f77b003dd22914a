// The navigators use no gestures in a browser, so the website goes without the library.
export { View as GestureRoot } from 'react-native';
