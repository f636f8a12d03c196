export * from 'react-native';
export { AppState, Linking } from '../../../dev/preview/twins/system';
