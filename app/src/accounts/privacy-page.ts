import { Linking } from 'react-native';
import { urlOf } from '../api/request';

export const PRIVACY_PAGE = 'What we store about you';

export const openPrivacyPage = (): Promise<void> => Linking.openURL(urlOf('/privacy'));
