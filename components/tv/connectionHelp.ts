import { Platform } from 'react-native';

/** The connection is made in the system's own controls. */
export const CONNECTION_HELP =
  Platform.OS === 'android'
    ? 'Open Quick Settings, tap Cast or Smart View, and choose your TV.'
    : 'Open Control Centre, tap Screen Mirroring, and choose your TV.';
