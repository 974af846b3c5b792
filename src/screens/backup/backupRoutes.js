import { BackupScreen } from './BackupScreen';

export const backupRoutes = [{ name: 'Backup', component: BackupScreen }];
