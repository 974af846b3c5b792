import { WifiUploadScreen } from './WifiUploadScreen';

export const uploadRoutes = [{ name: 'WifiUpload', component: WifiUploadScreen }];
