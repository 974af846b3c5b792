import { DownloadsScreen } from '../downloads/DownloadsScreen';
import { AddSourceScreen } from './AddSourceScreen';
import { DirectoryPickerScreen } from './DirectoryPickerScreen';
import { ScanReportScreen } from './ScanReportScreen';
import { ServerFormScreen } from './ServerFormScreen';
import { SourceDetailScreen } from './SourceDetailScreen';

export const sourcesRoutes = [
  { name: 'AddSource', component: AddSourceScreen },
  { name: 'ServerForm', component: ServerFormScreen },
  { name: 'DirectoryPicker', component: DirectoryPickerScreen },
  { name: 'SourceDetail', component: SourceDetailScreen },
  { name: 'ScanReport', component: ScanReportScreen },
  { name: 'Downloads', component: DownloadsScreen },
];
